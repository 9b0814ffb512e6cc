/** Lets the screen draw and take taps. */
export const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));
