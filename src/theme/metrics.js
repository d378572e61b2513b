export const SCREEN_MARGIN = 16;
export const RADII = { card: 16, control: 12, field: 10, badge: 8, pill: 999 };
export const HEIGHTS = { rollRow: 64, button: 52, field: 48, touchTarget: 44 };
export const MAX_WIDTHS = { dialog: 420, form: 640, content: 880 };
export const BREAKPOINTS = {
  narrowWidth: 370,
  railWidth: 768,
  splitWidth: 1000,
  compactHeight: 480,
};
export const TRANSITION_MS = 180;
export const BACKDROP_OPACITY = 0.5;
