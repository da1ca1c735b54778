export const SPACE = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADIUS = { input: 8, button: 12, card: 16, sheet: 24, full: 9999 } as const;

export const SIZE = {
  touchTarget: 48,
  mainButton: 56,
  answerButton: 76,
  header: 60,
  /** The width of the centred column on a tablet. */
  column: 680,
} as const;

export const FONT_SIZE = {
  caption: 12,
  small: 14,
  body: 16,
  title: 18,
  heading: 24,
  display: 30,
} as const;
export const LINE_HEIGHT = {
  caption: 16,
  small: 20,
  body: 24,
  title: 24,
  heading: 32,
  display: 36,
} as const;
export const FONT_FAMILY = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const MOTION_DURATION_MS = 200;

/** Centres a scroll view's content and limits its width on a tablet. */
export const COLUMN_STYLE = { width: "100%", maxWidth: SIZE.column, alignSelf: "center" } as const;
