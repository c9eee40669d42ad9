import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';

import type { ReadText } from './text-reader-shared';

const { CHINESE, DEVANAGARI, JAPANESE, KOREAN } = TextRecognitionScript;

// ML Kit cannot tell scripts apart. Each of these models also reads Latin letters.
const SCRIPTS: Partial<Record<string, TextRecognitionScript>> = {
  CNY: CHINESE,
  HKD: CHINESE,
  MOP: CHINESE,
  TWD: CHINESE,
  INR: DEVANAGARI,
  NPR: DEVANAGARI,
  JPY: JAPANESE,
  KRW: KOREAN,
};

export const readText: ReadText = async (uri, currency) => {
  const { blocks } = await TextRecognition.recognize(uri, SCRIPTS[currency]);
  return blocks
    .flatMap((block) => block.lines)
    .flatMap(({ text, frame }) =>
      frame ? [{ text, x: frame.left, y: frame.top, width: frame.width, height: frame.height }] : [],
    );
};
