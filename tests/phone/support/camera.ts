import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { screen, waitFor } from 'expo-router/testing-library';

import { press } from './app';
import { lens } from './fakes/expo-camera';
import { phone } from './phone';

export const aReceipt = (day) => `CORNER GROCER\n${day}\nTOTAL\t23.47\nCASH\t50.00\nCHANGE\t26.53`;

export const cameraClosed = () =>
  waitFor(() => expect(screen.queryByText(/^(Take photo|One moment…)$/)).toBeNull(), { timeout: 30_000 });

export async function takePhoto(opener, scene) {
  lens.scene = scene;
  await press(opener);
  await press('Take photo');
  await cameraClosed();
}

/** The scene in the picture that the screen shows under this label. */
export async function sceneShown(label) {
  const image = await waitFor(
    () => {
      // A sheet that shows the photo has the same label.
      const found = screen.getAllByLabelText(label).findLast(({ props }) => props.source);
      expect(found).toBeDefined();
      return found;
    },
    { timeout: 30_000 },
  );
  expect(image.props.cachePolicy).toBe('none');
  return Buffer.from(image.props.source[0].uri.split(',')[1], 'base64').toString().trim();
}

/** Every file on the phone that holds this text in the clear. */
export const filesHolding = (text) =>
  readdirSync(phone.folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((path) => readFileSync(path).includes(text));
