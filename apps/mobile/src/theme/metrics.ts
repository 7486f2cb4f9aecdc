export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;
export const shadow = {
  card: { boxShadow: '0px 1px 4px rgba(20, 40, 36, 0.06)' },
  floating: { boxShadow: '0px 3px 12px rgba(20, 40, 36, 0.18)' },
} as const;

export const TOUCH_TARGET_SIZE = 44;
export const MAX_COLUMN_WIDTH = 480;
