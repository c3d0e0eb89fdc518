/** Alternating pause and vibration durations in milliseconds, starting with a pause. */
export const RING_VIBRATION_PATTERN = [0, 600, 250, 600];
