const fixedColors = {
  "primary-fill": "#2563EB",
  "success-fill": "#10B981",
  "warning-fill": "#F59E0B",
  "danger-fill": "#EF4444",
  "neutral-fill": "#94A3B8",
  // Fills dark enough for a white label.
  "success-solid": "#047857",
  "danger-solid": "#B91C1C",
  "neutral-solid": "#475569",
  "on-fill": "#FFFFFF",
  scrim: "rgba(2, 6, 23, 0.6)",
  // The welcome screen, camera and photo viewer are dark in both themes.
  "navy-top": "#1E3A8A",
  navy: "#0F172A",
  "navy-bottom": "#020617",
  "navy-tile": "rgba(255, 255, 255, 0.08)",
  "navy-border": "rgba(255, 255, 255, 0.18)",
  "navy-secondary": "#CBD5E1",
  "navy-accent": "#93C5FD",
};

export const lightColors = {
  ...fixedColors,
  page: "#F8FAFC",
  card: "#FFFFFF",
  nested: "#F1F5F9",
  border: "#E2E8F0",
  "input-border": "#8492A6",
  text: "#0F172A",
  secondary: "#475569",
  primary: "#1D4ED8",
  "primary-tint": "#EFF6FF",
  success: "#047857",
  "success-tint": "#ECFDF5",
  warning: "#B45309",
  "warning-tint": "#FFFBEB",
  danger: "#B91C1C",
  "danger-tint": "#FEF2F2",
  neutral: "#475569",
  "neutral-tint": "#F1F5F9",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** Each tone has a text colour, a `-tint` background for it and a `-fill` for bars and charts. */
export type Tone = "primary" | "success" | "warning" | "danger" | "neutral";

export const darkColors: Colors = {
  ...fixedColors,
  page: "#0F172A",
  card: "#1E293B",
  nested: "#334155",
  border: "#334155",
  "input-border": "#64748B",
  text: "#F8FAFC",
  secondary: "#CBD5E1",
  primary: "#93C5FD",
  "primary-tint": "#1E3A8A",
  success: "#6EE7B7",
  "success-tint": "#064E3B",
  warning: "#FCD34D",
  "warning-tint": "#451A03",
  danger: "#FCA5A5",
  "danger-tint": "#450A0A",
  neutral: "#CBD5E1",
  "neutral-tint": "#334155",
};

export const CARD_SHADOW = "0 1px 2px rgba(15, 23, 42, 0.06)";
