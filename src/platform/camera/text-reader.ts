import TextRecognition from '@react-native-ml-kit/text-recognition';

import type { TextBox } from './text-reader-shared';

/** Reads a picture's text on the device. ML Kit cannot be interrupted; a browser's reader can. */
export async function readText(uri: string, _signal: AbortSignal): Promise<TextBox[]> {
  const { blocks } = await TextRecognition.recognize(uri);
  return blocks
    .flatMap((block) => block.lines)
    .flatMap(({ text, frame }) =>
      frame ? [{ text, x: frame.left, y: frame.top, width: frame.width, height: frame.height }] : [],
    );
}
