import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

const FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** Puts the browser's text reader beside the web app, so that scanning reaches no other origin. */
export function copyOcrAssets(webRoot) {
  const { resolve } = createRequire(import.meta.url);
  const folder = join(webRoot, 'ocr');
  mkdirSync(folder, { recursive: true });
  for (const file of FILES) copyFileSync(resolve(file), join(folder, basename(file)));
}
