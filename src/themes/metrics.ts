export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { control: 10, card: 12, sheet: 24, pill: 999 };

export const sizes = {
  gutter: 16,
  touchTarget: 48,
  button: 54,
  /** Keeps lines readable on a tablet. */
  maxContentWidth: 680,
};
