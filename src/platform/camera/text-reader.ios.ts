import { VisionText } from '../../../modules/vision-text';
import { withUprightCopy } from './pictures';
import type { ReadText } from './text-reader-shared';

export const readText: ReadText = (uri) =>
  withUprightCopy(uri, async (copy) =>
    (await VisionText.recognize(copy.uri)).map(({ text, x, y, width, height }) => ({
      text,
      x: x * copy.width,
      y: (1 - y - height) * copy.height,
      width: width * copy.width,
      height: height * copy.height,
    })),
  );
