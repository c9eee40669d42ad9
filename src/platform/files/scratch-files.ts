import { Directory, Paths } from 'expo-file-system';

const OWN_FOLDER = 'Scratch';
// expo-camera, expo-image-manipulator and expo-document-picker each write into a cache folder of their own.
const FOLDERS = [OWN_FOLDER, 'Camera', 'ImageManipulator', 'DocumentPicker'];

let sparingShared = false;

/** A folder for files that must not outlive the next lock or launch. */
export function scratchDirectory(): Directory {
  const directory = new Directory(Paths.cache, OWN_FOLDER);
  directory.create({ idempotent: true });
  return directory;
}

/** Makes the next sweep pass over what is being shared, which the app that was chosen may still be reading. */
export function spareSharedFiles(): void {
  sparingShared = true;
}

/** Removes whatever a crash or a lock left behind in mid-capture, mid-export or mid-restore. */
export function sweepScratchFiles(): void {
  const folders = FOLDERS.filter((name) => !(sparingShared && name === OWN_FOLDER));
  sparingShared = false;
  for (const name of folders) {
    try {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    } catch {
      // Locking must never fail; the next sweep tries this folder again.
    }
  }
}
