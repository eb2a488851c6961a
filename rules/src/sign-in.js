import { DAY, MINUTE, SECOND } from "./time.js";

export const CODE_DIGITS = 6;
export const CODE_LIFETIME = 5 * MINUTE;
export const CODE_RESEND_GAP = 30 * SECOND;
export const TOKEN_LIFETIME = 30 * DAY;

/** A sign-in's reply has this header, and the device sends it back with its next sign-in. */
export const DEVICE_HEADER = "x-device-token";
export const DEVICE_LIFETIME = 365 * DAY;
export const NUMBERS_PER_DEVICE = 10;
