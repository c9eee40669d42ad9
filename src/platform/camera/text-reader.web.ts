import type { Worker } from 'tesseract.js';

import type { ReadText, TextBox } from './text-reader-shared';

// Left unset, each of these paths points at a public CDN. scripts/web/ocr-assets.mjs puts the files in place.
const OWN_FILES = {
  workerPath: 'ocr/worker.min.js',
  corePath: 'ocr/tesseract-core-simd-lstm.wasm.js',
  langPath: 'ocr',
  workerBlobURL: false,
  // A model cached in IndexedDB would show that a receipt was once scanned.
  cacheMethod: 'none',
};

// Sauvola's threshold follows the light. The default takes one for the whole picture, and loses all in shadow.
const LOCAL_THRESHOLD = { thresholding_method: '2' };
const SURE_PERCENT = 80;

async function recognise(worker: Worker, uri: string): Promise<TextBox[]> {
  await worker.setParameters(LOCAL_THRESHOLD);
  const { data } = await worker.recognize(uri, { rotateAuto: true }, { blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map(({ text, words, bbox: { x0, y0, x1, y1 } }) => ({
      text,
      x: x0,
      y: y0,
      width: x1 - x0,
      height: y1 - y0,
      doubtful: words.some((word) => /\d/.test(word.text) && word.confidence < SURE_PERCENT),
    }));
}

/** Each picture gets a worker of its own, which takes the picture with it when it ends. */
export const readText: ReadText = async (uri, _currency, signal) => {
  const { createWorker, OEM } = await import('tesseract.js');

  // tesseract.js tells only its error handler when the model fails to load, and never settles.
  let interrupt = () => {};
  const interrupted = new Promise<never>((_, reject) => {
    interrupt = () => reject(new Error('The text could not be read.'));
  });
  signal.throwIfAborted();
  signal.addEventListener('abort', interrupt);

  const starting = createWorker('eng', OEM.LSTM_ONLY, { ...OWN_FILES, errorHandler: interrupt });
  try {
    return await Promise.race([starting.then((worker) => recognise(worker, uri)), interrupted]);
  } finally {
    signal.removeEventListener('abort', interrupt);
    starting.then((worker) => worker.terminate()).catch(() => {});
  }
};
