/** A phone's keyboard types only into a focused field, and a keypad has none. */
export function useKeyboard(_keys: readonly string[], _onKey: (key: string, held: boolean) => void): void {}
