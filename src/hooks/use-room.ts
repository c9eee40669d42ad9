import { createContext, use } from 'react';

/** How much a line holds, given the screen's width and the system's text size. */
export const RoomContext = createContext<'ample' | 'narrow' | 'cramped' | 'zoomed'>('ample');

/** Whether a row needs the place of its icon for its words. */
export const useNarrow = () => use(RoomContext) !== 'ample';

/** Whether things side by side should stack. */
export const useCramped = () => ['cramped', 'zoomed'].includes(use(RoomContext));

/** Whether controls lack room too, as when a browser zooms the whole page and not only its text. */
export const useZoomed = () => use(RoomContext) === 'zoomed';
