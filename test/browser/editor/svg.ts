// Stands in for the native SVG views that the toolbar's icons are drawn with.
export const Svg = 'svg';
export const Path = 'path';
export const Line = 'line';
