import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { expect } from '@playwright/test';

import config from '../../../playwright.config';
import { button } from './app';

// Chromium reads this file anew each time the camera opens.
const FILM = join(config.outputDir, `camera-${process.pid}.mjpeg`);
const { launchOptions } = config.use;

/** For `test.use`: a camera that films `putBeforeLens`'s scene, and is denied unless the context grants it. */
export const withCamera = {
  permissions: ['camera'],
  launchOptions: {
    ...launchOptions,
    args: [
      ...launchOptions.args.filter((flag) => flag !== '--use-fake-ui-for-media-stream'),
      '--deny-permission-prompts',
      `--use-file-for-fake-video-capture=${FILM}`,
    ],
  },
};

/** Draws the page that the camera will see. */
export async function putBeforeLens(browser, html, viewport = { width: 960, height: 1280 }) {
  const easel = await browser.newPage({ viewport });
  await easel.setContent(html);
  mkdirSync(dirname(FILM), { recursive: true });
  writeFileSync(FILM, await easel.screenshot({ type: 'jpeg', quality: 90 }));
  await easel.close();
}

/** A till receipt for 23.47, paid with 50, lying a little askew on a table with a shadow across its foot. */
export function aReceipt(day) {
  const [year, month, date] = day.split('-');
  const rows = [
    ['CORNER GROCER', ''],
    [`${month}/${date}/${year}`, '14:32'],
    ['Bread', '3.25'],
    ['Coffee beans', '12.99'],
    ['Apples', '5.49'],
    ['SUBTOTAL', '21.73'],
    ['TAX', '1.74'],
    ['TOTAL', '23.47'],
    ['CASH', '50.00'],
    ['CHANGE', '26.53'],
  ];
  const lines = rows.map(([label, figure]) => label.padEnd(19) + figure.padStart(5)).join('\n');
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:#8a7560">
    <pre style="padding:70px 50px;background:#f6f3ea;color:#222;font:44px/1.8 monospace;rotate:1.5deg">${lines}</pre>
    <div style="position:fixed;inset:0;background:linear-gradient(#0000 40%,#0009 55%)"></div>`;
}

export async function takePhoto(page, opener) {
  await button(page, opener).click();
  await button(page, 'Take photo').click();
  await expect(page.getByRole('dialog')).toBeHidden({ timeout: 90_000 });
}

export const photo = (page, name) => page.getByRole('img', { name, exact: true });

/** The size of the picture as the browser decoded it. */
export const pixelsOf = (image) =>
  image.evaluate(async (element) => {
    await element.decode();
    return [element.naturalWidth, element.naturalHeight];
  });
