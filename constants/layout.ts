export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { label: 8, image: 12, control: 14, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Without the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 60;
