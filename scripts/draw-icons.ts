// Draws every icon: `npm run icons -- [path to Chromium]`. The results are committed.
import { writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

const SIDE = 1024;
// An Android launcher crops an adaptive icon to its middle two thirds.
const ADAPTIVE_SCALE = 0.64;

const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const arch = (frame: string, flame: string) =>
  `<path d="M29 74V46a21 21 0 0 1 42 0v28M21 74h58" fill="none" stroke="${frame}" stroke-width="7" stroke-linecap="round"/>` +
  `<path d="M50 42c5 7 8 11 8 15.5a8 8 0 0 1-16 0C42 53 45 49 50 42z" fill="${flame}"/>`;

const KEY_SIGNS = ['M-7 0H7M0-7V7', 'M-7 0H7', 'M-5-5 5 5M5-5-5 5', 'M-7-3.5H7M-7 3.5H7'];
const calculatorKeys = repeat(
  4,
  (key) =>
    `<g transform="translate(${key % 2 ? 67 : 33} ${key < 2 ? 33 : 67})">` +
    `<circle r="15" fill="${key === 3 ? '#F28C1B' : '#4B4F58'}"/>` +
    `<path d="${KEY_SIGNS[key]}" stroke="#FFF" stroke-width="2.8" stroke-linecap="round"/></g>`,
);

const clockFace =
  '<circle cx="50" cy="50" r="38" fill="#FAFAFA"/><g stroke="#22252B" stroke-linecap="round">' +
  repeat(
    12,
    (hour) =>
      `<path d="M50 16v${hour % 3 ? 3 : 5}" stroke-width="${hour % 3 ? 1.2 : 2}" transform="rotate(${hour * 30} 50 50)"/>`,
  ) +
  '<path d="M50 50 35 40" stroke-width="4"/><path d="M50 50 72 35" stroke-width="3"/></g>' +
  '<path d="M51.5 44 43 77" stroke="#E5533D" stroke-width="1.3"/><circle cx="50" cy="50" r="2.6" fill="#E5533D"/>';

const notePage =
  '<path d="M30 19h40a6 6 0 0 1 6 6v40L60 81H30a6 6 0 0 1-6-6V25a6 6 0 0 1 6-6z" fill="#FFFDF5"/>' +
  '<path d="M76 65H65a5 5 0 0 0-5 5v11z" fill="#E2D5A8"/>' +
  '<path d="M34 35h32M34 46h32M34 57h19" stroke="#8C8467" stroke-width="3.2" stroke-linecap="round"/>';

const ICONS = {
  default: { ground: '#101C33', figure: arch('#79A9FF', '#E4EBFA') },
  calculator: { ground: '#24272E', figure: calculatorKeys },
  clock: { ground: '#15171B', figure: clockFace },
  notes: { ground: '#F7C948', figure: notePage },
};

const svg = (body: string) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${body}</svg>`;
const tile = (ground: string, radius: number) =>
  `<rect width="100" height="100" rx="${radius}" fill="${ground}"/>`;
const scaled = (figure: string, scale: number) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${figure}</g>`;

async function main() {
  const browser = await chromium.launch({ executablePath: process.argv[2] });
  const page = await browser.newPage();
  const paint = async (name: string, body: string, side = SIDE) => {
    await page.setViewportSize({ width: side, height: side });
    await page.setContent(`<style>body{margin:0}svg{display:block}</style>${svg(body)}`);
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
  };

  for (const [name, { ground, figure }] of Object.entries(ICONS)) {
    await paint(name, tile(ground, 0) + figure);
    await paint(`${name}-adaptive`, tile(ground, 0) + scaled(figure, ADAPTIVE_SCALE));
    await writeFile(`public/icons/${name}.svg`, `${svg(tile(ground, 22) + figure)}\n`);
  }
  // The splash and the status bar cannot follow the disguise, so they show a plain ring and a plain dot.
  await paint(
    'splash',
    '<circle cx="50" cy="50" r="24" fill="none" stroke="#8391AB" stroke-width="5"/>',
    512,
  );
  await paint('notification', '<circle cx="50" cy="50" r="30" fill="#FFF"/>', 96);
  await browser.close();
}

void main();
