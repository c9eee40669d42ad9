/** A phone's keyboard types only into a focused field, and the pad has none. */
export const watchDigitKeys = (_onKey: (key: string) => void): (() => void) | undefined => undefined;
