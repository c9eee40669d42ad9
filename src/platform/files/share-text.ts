import { Share } from 'react-native';

import { handOver } from './hand-over';

/** Where `shareText` puts the text. */
export const TEXT_GOES_TO: 'shareSheet' | 'clipboard' = 'shareSheet';

export const shareText = (text: string): Promise<void> =>
  handOver(Share.share({ message: text }).then(() => undefined));
