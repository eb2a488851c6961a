import tokens from "./tokens.json";

export const { colors } = tokens;

/** What a chip, a banner, a toast or a dot means. */
export const tones = {
  neutral: { color: colors.muted, tint: colors.fill, icon: "info" },
  success: { color: colors.brand.DEFAULT, tint: colors.brand.tint, icon: "check-circle" },
  info: { color: colors.info.DEFAULT, tint: colors.info.tint, icon: "info" },
  warning: { color: colors.warning.DEFAULT, tint: colors.warning.tint, icon: "alert-triangle" },
  danger: { color: colors.danger.DEFAULT, tint: colors.danger.tint, icon: "alert-circle" },
};

export const brandGradient = {
  colors: [colors.brand.bright, colors.brand.DEFAULT],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 0 },
};

// Styles, not classes: switching a shadow class on and off can crash NativeWind.
export const shadows = {
  card: { boxShadow: "0px 0px 12px #00000014" },
  raised: { boxShadow: "0px 6px 20px #00000029" },
};

/** How far a skeleton fades, and in how many milliseconds. */
export const PULSE = { opacity: 0.45, duration: 700 };

export const GUTTER = 20;
export const WIDE_WINDOW = 900;
/** From here a table has room beside the side rail. */
export const TABLE_WINDOW = 1180;
export const COLUMN_WIDTHS = { sheet: 520, narrow: 440, usual: 720, wide: 1120 };
