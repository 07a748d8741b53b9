import { openApp } from './support/app';
import { expect, test } from './support/fixtures';

const MENU_TILES = ['exploration-tile', 'quiz-tile', 'history-tile', 'settings-tile'];
const FILE_RESOURCE_TYPES = ['document', 'script', 'stylesheet', 'font', 'image'];

test('the app requests nothing but its own files', async ({ page, baseURL }) => {
  const requests = [];
  const socketUrls = [];
  page.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => socketUrls.push(socket.url()));

  await openApp(page);
  for (const tile of MENU_TILES) {
    await page.getByTestId(tile).tap();
    await expect(page.getByTestId('title-screen')).toBeHidden();
    await page.getByRole('button', { name: 'Back', exact: true }).tap();
  }
  await page.getByTestId('start-case-button').tap();
  await page.getByTestId('begin-button').tap();
  await expect(page.getByTestId('elapsed-time')).not.toHaveText('00:00');

  const isOwnFile = (request) =>
    request.url().startsWith(`${baseURL}/`) && FILE_RESOURCE_TYPES.includes(request.resourceType());
  const otherUrls = requests
    .filter((request) => !isOwnFile(request))
    .map((request) => request.url());
  expect(requests).not.toHaveLength(0);
  expect([...otherUrls, ...socketUrls]).toEqual([]);
});
