import { chromium } from '@playwright/test';
import { build } from 'esbuild';

import { findChromium } from '../findChromium';

/** Bundles `entryPath`, by default the renderer page, and runs it in `page`. */
export async function loadRendererPage(page, entryPath = 'scripts/rendering/page.js') {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    define: { global: 'globalThis' },
  });
  await page.addScriptTag({ content: outputFiles[0].text });
}

/** Calls `run(page)` with the renderer page open in the Chromium on PATH. */
export async function withRendererPage(run, entryPath) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await loadRendererPage(page, entryPath);
    return await run(page);
  } finally {
    await browser.close();
  }
}

/** Renders each frame (only `camera` is required) to a square PNG buffer. */
export async function renderFrames(frames, sizePx) {
  const dataUrls = await withRendererPage((page) =>
    page.evaluate(
      (job) => {
        const { canvas, drawFrame } = window.createView(job.sizePx);
        return job.frames.map((frame) => {
          drawFrame(frame);
          return canvas.toDataURL('image/png');
        });
      },
      { frames, sizePx },
    ),
  );
  return dataUrls.map((dataUrl) => Buffer.from(dataUrl.split(',')[1], 'base64'));
}
