/** A line of recognised text and its upright frame, in the picture's pixels. */
export type TextBox = { text: string; x: number; y: number; width: number; height: number };
