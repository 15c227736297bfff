export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 6, control: 10, card: 14, sheet: 20, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;

export const PAGE_CONTENT_STYLE = {
  gap: SPACE.lg,
  padding: SPACE.lg,
  paddingTop: SPACE.sm,
} as const;
