/** Pause and buzz in turn, in milliseconds: two long buzzes, strong enough to feel through overalls. */
export const RING_VIBRATION = [0, 600, 250, 600];
export const RING_REPEAT_MS = 3000;
