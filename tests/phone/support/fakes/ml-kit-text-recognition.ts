import { Platform } from 'react-native';

import { printIn } from './expo-camera';

export const { TextRecognitionScript } = jest.requireActual('@react-native-ml-kit/text-recognition');

async function recognize(uri: string, script = 'Latin') {
  if (Platform.OS === 'ios') throw new Error("The package doesn't seem to be linked.");
  const lines = (await printIn(uri)).map(({ text, x, y, width, height }) => ({
    text: script === 'Latin' ? text.replace(/[\u0900-\uffff]/g, '') : text,
    frame: { left: x, top: y, width, height },
  }));
  return { blocks: [{ lines }] };
}

export default { recognize: jest.fn(recognize) };
