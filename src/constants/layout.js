export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const RADIUS = { tile: 12, control: 16, card: 24, pill: 999 };

export const SCREEN_MARGIN = SPACING.lg;
export const CARD_GAP = SPACING.md;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;

export const TAB_BAR_HEIGHT = 64;
export const TAB_BAR_MARGIN = SPACING.md;

export const PROGRESS_ANIMATION_MS = 450;
