/** SF Symbols come with the system. */
export const GLYPH_FONT: Record<string, number> = {};
