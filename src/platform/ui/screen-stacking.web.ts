/**
 * Otherwise a covered screen gets `display: none`. Its list then measures every row as empty and draws them all,
 * and going back lays the screen out anew.
 */
export const STACKING = { presentation: 'transparentModal' } as const;

/** public/index.html hides a covered screen by this mark, and keeps its layout. */
export const SCREEN_MARK = { dataSet: { screen: '' } };
