import { Text as NativeText } from "react-native";

const VARIANTS = {
  display: "text-[30px] font-bold leading-9 tracking-tight",
  title: "text-2xl font-bold tracking-tight",
  heading: "text-xl font-semibold",
  strong: "text-base font-semibold",
  row: "text-base font-medium",
  body: "text-base",
  label: "text-sm font-medium",
  small: "text-sm",
  caption: "text-xs font-medium",
};

const TONES = {
  ink: "text-ink",
  muted: "text-muted",
  neutral: "text-muted",
  brand: "text-brand",
  success: "text-brand",
  info: "text-info",
  warning: "text-warning",
  danger: "text-danger",
  white: "text-white",
};

export const Text = ({ variant = "body", tone = "ink", className = "", ...props }) => (
  <NativeText className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`} {...props} />
);
