/** Runs once the next frame has been drawn. */
export const afterPaint = (run: () => void) => void requestAnimationFrame(() => setTimeout(run));
