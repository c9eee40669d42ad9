import { type ReactNode, useDeferredValue } from 'react';

/**
 * Draws the end of a long screen after its top has shown, in slices that let taps through. Its children's
 * props lag a moment, so none may be text from `useFigures()`: pass values, and let the children format them.
 */
export const BelowFold = ({ children }: { children: ReactNode }) => useDeferredValue(children, null);
