import { createContext, use } from 'react';

export const CrampedContext = createContext(false);

/** Whether the system's text is so large for this screen that things side by side should stack. */
export const useCramped = () => use(CrampedContext);
