/** A line of recognised text and its upright frame, in the picture's pixels. */
export type TextBox = {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
  /** The recogniser is not sure of the line's digits. */
  doubtful?: boolean;
};

/** Reads a picture's text on the device. The currency hints at the script. Only a browser can be interrupted. */
export type ReadText = (uri: string, currency: string, signal: AbortSignal) => Promise<TextBox[]>;
