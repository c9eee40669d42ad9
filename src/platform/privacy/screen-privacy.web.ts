/** A browser gives a page no say over screenshots. */
export async function blockScreenCapture(): Promise<void> {}
