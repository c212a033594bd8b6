export const STATE_DURATION_MS = 250;
export const PRESS_DURATION_MS = 120;
export const PRESSED_SCALE = 0.97;
