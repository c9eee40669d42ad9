import type { ReactNode } from 'react';

/** Dates are YYYY-MM-DD. */
export type DatePickerProps = {
  label: string;
  value: string | null;
  min: string;
  max: string;
  onChange: (day: string) => void;
  /** Draws the field on a phone, where pressing it calls `open`. */
  renderField: (open: () => void) => ReactNode;
  /** Presents the iOS calendar, which has no window of its own. */
  renderSheet: (calendar: ReactNode, close: () => void) => ReactNode;
  /** Dresses the browser's date input. */
  look: {
    color: string;
    backgroundColor: string;
    borderColor: string;
    borderRadius: number;
    height: number;
    fontFamily: string;
    colorScheme: 'light' | 'dark';
  };
};
