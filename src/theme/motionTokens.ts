import { Easing } from "react-native-reanimated";

// Reanimated skips these animations when the system asks for reduced motion.
export const ENTER_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
export const EXIT_TIMING = { duration: 160, easing: Easing.in(Easing.cubic) };

/** How far a finger moves before a pan claims it. One value keeps the swipes mutually exclusive. */
export const PAN_ACTIVATION_DISTANCE = 12;

/** A second tap within this time counts as part of a double tap. */
export const DOUBLE_TAP_WINDOW_MS = 400;
