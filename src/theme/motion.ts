import { Easing } from "react-native-reanimated";

// Reanimated skips timing and layout animations when the system's reduced-motion setting is on.
export const STATE_TIMING = { duration: 250, easing: Easing.out(Easing.cubic) };
export const PRESS_TIMING = { ...STATE_TIMING, duration: 120 };
export const PRESSED_SCALE = 0.97;
