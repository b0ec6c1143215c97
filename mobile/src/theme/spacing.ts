export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 20 } as const;

export const radii = { tile: 14, control: 16, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = { border: 1.5, raisedEdge: 4, touchTarget: 44, button: 54 } as const;
