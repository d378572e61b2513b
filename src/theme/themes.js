const WHITE = '#FFFFFF';

// [edge, fill, light background, light foreground, dark background, dark foreground]
const ACCENT_PALETTE = {
  green: ['#16A34A', '#15803D', '#F0FDF4', '#166534', '#153335', '#86EFAC'],
  amber: ['#D97706', '#B45309', '#FFFBEB', '#92400E', '#342C2A', '#FCD34D'],
  blue: ['#2563EB', '#2563EB', '#EFF6FF', '#1E40AF', '#18294F', '#93C5FD'],
  red: ['#DC2626', '#B91C1C', '#FEF2F2', '#991B1B', '#351F2F', '#FCA5A5'],
  violet: ['#7C3AED', '#7C3AED', '#F5F3FF', '#5B21B6', '#25224F', '#C4B5FD'],
  indigo: ['#4F46E5', '#4F46E5', '#EEF2FF', '#3730A3', '#1E244E', '#A5B4FC'],
  sky: ['#0284C7', '#0369A1', '#F0F9FF', '#075985', '#122E49', '#7DD3FC'],
  teal: ['#0D9488', '#0F766E', '#F0FDFA', '#115E59', '#14313F', '#5EEAD4'],
  slate: ['#475569', '#475569', '#F1F5F9', '#1E293B', '#1D273A', '#CBD5E1'],
};

function createAccents(isDark) {
  return Object.fromEntries(
    Object.entries(ACCENT_PALETTE).map(([name, palette]) => {
      const [edge, fill, background, foreground, darkBackground, darkForeground] = palette;
      const accent = {
        edge,
        fill,
        background: isDark ? darkBackground : background,
        foreground: isDark ? darkForeground : foreground,
        border: `${edge}55`,
        tint: `${edge}29`,
      };
      return [name, accent];
    }),
  );
}

export const LIGHT_THEME = {
  isDark: false,
  accents: createAccents(false),
  colours: {
    background: '#F8FAFC',
    surface: WHITE,
    border: '#E2E8F0',
    text: '#0F172A',
    secondary: '#475569',
    placeholder: '#64748B',
    primary: '#2563EB',
    link: '#2563EB',
    onFill: WHITE,
    backdrop: '#0F172A',
  },
};

export const DARK_THEME = {
  isDark: true,
  accents: createAccents(true),
  colours: {
    background: '#0B1120',
    surface: '#151E31',
    border: '#273449',
    text: '#F1F5F9',
    secondary: '#B6C2D4',
    placeholder: '#94A3B8',
    primary: '#2563EB',
    link: '#93C5FD',
    onFill: WHITE,
    backdrop: '#000000',
  },
};
