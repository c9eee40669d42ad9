/** SF Symbols come with the system. */
export const symbolFont: Record<string, number> = {};
