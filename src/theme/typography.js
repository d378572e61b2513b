export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TEXT_VARIANTS = {
  figure: { fontSize: 36, lineHeight: 42, fontFamily: FONT_FAMILIES.bold, letterSpacing: -1 },
  display: { fontSize: 24, lineHeight: 30, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontFamily: FONT_FAMILIES.bold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  link: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.semibold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.semibold },
};
