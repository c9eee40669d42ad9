import { Directory, Paths } from 'expo-file-system';

const OWN_FOLDER = 'Scratch';
// expo-camera, expo-image-manipulator and expo-document-picker each write into a cache folder of their own.
const FOLDERS = [OWN_FOLDER, 'Camera', 'ImageManipulator', 'DocumentPicker'];

/** A folder for files that must not outlive the next lock or launch. */
export function scratchDirectory(): Directory {
  const directory = new Directory(Paths.cache, OWN_FOLDER);
  directory.create({ idempotent: true });
  return directory;
}

/** Removes whatever a crash or a lock left behind in mid-capture, mid-export or mid-restore. */
export function sweepScratchFiles(): void {
  for (const name of FOLDERS) {
    try {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    } catch {
      // Locking must never fail; the next sweep tries this folder again.
    }
  }
}
