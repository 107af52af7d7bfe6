/** Size and motion tokens in dp. No React Native import: the editor page and the widgets read this file. */
export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
} as const;

export const radii = {
  badge: 4,
  input: 8,
  button: 10,
  group: 12,
  dialog: 16,
  card: 28,
  sheet: 32,
  full: 999,
} as const;

export const sizes = {
  border: 1,
  borderThick: 2,
  touchTarget: 44,
  headerHeight: 68,
  headerButton: 48,
  headerFade: 12,
  tabBarHeight: 60,
  tabBarMaxWidth: 420,
  actionButton: 52,
  floatingReserve: 100,
  buttonHeight: 48,
  inputHeight: 48,
  multilineInputHeight: 120,
  rowHeight: 52,
  rowPaddingVertical: 14,
  rowPaddingHorizontal: 18,
  segmentedHeight: 40,
  chipHeight: 32,
  pillMaxWidth: 276,
  progressHeight: 6,
  dot: 8,
  switchWidth: 48,
  switchThumb: 20,
  sheetHandleWidth: 36,
  taskRing: 24,
  swipeTile: 70,
  calendarRow: 44,
  calendarDisc: 40,
  calendarDot: 4,
  emptyStateWidth: 300,
  dialogWidth: 340,
  formWidth: 400,
  sheetWidth: 560,
  readingWidth: 720,
  sidebarWidth: 300,
  listPaneWidth: 360,
  recorderCore: 112,
  recorderMainButton: 96,
  recorderSideButton: 56,
} as const;

export const iconSizes = { xs: 14, sm: 18, md: 22, lg: 28, xl: 44 } as const;

export const avatarSizes = { xs: 20, sm: 28, md: 40, lg: 72 } as const;

export const typography = {
  timerLarge: { fontSize: 96, lineHeight: 112, fontWeight: '300' },
  timer: { fontSize: 64, lineHeight: 76, fontWeight: '300' },
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  wordmark: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  header: { fontSize: 18, lineHeight: 23, fontWeight: '700' },
  bodyStrong: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 23, fontWeight: '400' },
  rowStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  row: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  reading: { fontSize: 16, lineHeight: 25.6, fontWeight: '400' },
  calloutStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  callout: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  section: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  metadataStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  metadata: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const;

export type TextVariant = keyof typeof typography;

/** Type sizes of rich text in the editor page. */
export const noteTypography = {
  body: 16,
  lineHeightRatio: 1.6,
  heading1: 32,
  heading2: 24,
  heading3: 20,
  table: 14,
} as const;

/** Upper bounds of the system font scale: `fixed` is for text in bars of a fixed height. */
export const fontScaleLimits = { fixed: 1.3, content: 2 } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 6px rgba(0, 0, 0, 0.04)',
  circle: '0 0 12px rgba(0, 0, 0, 0.08)',
  menu: '0 2px 12px rgba(0, 0, 0, 0.1)',
  sheet: '0 -4px 16px rgba(0, 0, 0, 0.12)',
} as const;

export const springs = {
  press: { mass: 0.3, stiffness: 600, damping: 20 },
  release: { mass: 1, stiffness: 220, damping: 14 },
  swipe: { mass: 0.65, stiffness: 360, damping: 28 },
} as const;

export const durationsMs = {
  fade: 160,
  sheet: 260,
  completion: 400,
  pulse: 900,
  toast: 5000,
} as const;

export const opacities = { disabled: 0.4, pressed: 0.7 } as const;

export const breakpoints = {
  splitWidth: 700,
  splitShortSide: 500,
  sidebarWidth: 1000,
  shortHeight: 700,
} as const;
