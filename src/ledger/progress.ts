/** `fraction` runs from 0 to 1, and is absent when the end is not known. The label never holds an amount. */
export type Progress = { label: string; fraction?: number };

/** Long work awaits this between steps. It lets the screen draw, and throws once the work is no longer wanted. */
export type OnProgress = (progress: Progress) => void | Promise<void>;
