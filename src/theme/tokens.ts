export const fontSizes = {
  small: 14,
  body: 16,
  title: 18,
  heading: 20,
  display: 24,
};
export const radii = {control: 8, card: 12, sheet: 20};
export const space = {tight: 4, close: 8, apart: 12, edge: 16, wide: 24};
export const touch = {least: 44, field: 48, live: 56};

export const CONDENSED_FONT = 'BarlowCondensed-SemiBold';
export const SOFT_SHADOW = '0 2px 4px rgba(0, 0, 0, 0.1)';
