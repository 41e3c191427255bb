export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radius = { field: 10, button: 12, card: 16, sheet: 24, full: 999 } as const;

export const heights = { button: 52, compact: 36, field: 48, row: 62, touchTarget: 48 } as const;

/** Durations in milliseconds. */
export const motion = { press: 80, transition: 220 } as const;
