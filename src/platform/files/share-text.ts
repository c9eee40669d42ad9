import { Share } from 'react-native';

/** Where `shareText` puts the text. */
export const TEXT_GOES_TO: 'shareSheet' | 'clipboard' = 'shareSheet';

export const shareText = (text: string): Promise<void> =>
  Share.share({ message: text }).then(() => undefined);
