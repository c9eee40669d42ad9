/** Not every browser has a share sheet. */
export const TEXT_GOES_TO = 'clipboard';

export const shareText = (text: string): Promise<void> => navigator.clipboard.writeText(text);
