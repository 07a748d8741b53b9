import { test as baseTest, expect } from '@playwright/test';

const LOCAL_PROTOCOLS = ['data:', 'blob:'];

export { expect };

/** Playwright's `test`, which also fails on a page error or a request beyond the app's own files. */
export const test = baseTest.extend({
  expectedErrorPattern: [undefined, { option: true }],

  async page({ page, baseURL, expectedErrorPattern }, provide) {
    const errors = [];
    const externalUrls = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    page.on('request', (request) => {
      const { protocol, origin, href } = new URL(request.url());
      const isLocal = LOCAL_PROTOCOLS.includes(protocol) || origin === new URL(baseURL).origin;
      if (!isLocal) externalUrls.push(href);
    });

    await provide(page);

    const unexpectedErrors = errors.filter((error) => !expectedErrorPattern?.test(error));
    expect(unexpectedErrors, 'page errors').toEqual([]);
    expect(externalUrls, 'requests beyond the app').toEqual([]);
  },
});
