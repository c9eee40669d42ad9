import { PICTURE, printIn } from './expo-camera';

export const VisionText = {
  recognize: jest.fn(async (uri: string) =>
    (await printIn(uri)).map(({ text, x, y, width, height }) => ({
      text,
      x: x / PICTURE.width,
      y: 1 - (y + height) / PICTURE.height,
      width: width / PICTURE.width,
      height: height / PICTURE.height,
    })),
  ),
};
