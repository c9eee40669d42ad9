/** A phone's own stack already leaves a covered screen as it was. */
export const STACKING = {};

export const SCREEN_MARK = {};
