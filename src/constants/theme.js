export const colors = {
  primary: "#047857",
  primaryDark: "#064E3B",
  accent: "#059669",
  mint: "#6EE7B7",
  amber: "#FBBF24",
  tint: "#ECFDF5",
  textStrong: "#0F172A",
  textBody: "#475569",
  textMuted: "#64748B",
  textInverse: "#FFFFFF",
  page: "#F8FAFC",
  card: "#FFFFFF",
  fill: "#F1F5F9",
  border: "#E2E8F0",
  borderStrong: "#CBD5E1",
  inputBorder: "#8492A6",
  danger: "#B91C1C",
  badge: "#DC2626",
  backdrop: "rgba(15, 23, 42, 0.45)",
};

/** Each `text` colour meets WCAG AA on its `fill`. */
export const tones = {
  success: { text: "#047857", fill: "#ECFDF5", border: "#A7F3D0" },
  warning: { text: "#92400E", fill: "#FEF3C7", border: "#FDE68A" },
  info: { text: "#0369A1", fill: "#E0F2FE", border: "#BAE6FD" },
  danger: { text: "#B91C1C", fill: "#FEF2F2", border: "#FECACA" },
  neutral: { text: "#475569", fill: "#F1F5F9", border: "#E2E8F0" },
};

/** `base` is the style's colour, also as text. Posters add `deep` and `highlight`; pages use `tint`. */
export const stylePalettes = {
  rock: { base: "#DC2626", deep: "#450A0A", highlight: "#FDBA74", tint: "#FEE2E2" },
  indie: { base: "#0E7490", deep: "#083344", highlight: "#FDBA74", tint: "#CFFAFE" },
  pop: { base: "#D42070", deep: "#500724", highlight: "#FDE68A", tint: "#FCE7F3" },
  punk: { base: "#A21CAF", deep: "#3B0440", highlight: "#BEF264", tint: "#FAE8FF" },
  metal: { base: "#1E293B", deep: "#020617", highlight: "#F87171", tint: "#E2E8F0" },
  electronic: { base: "#7C3AED", deep: "#2E1065", highlight: "#F0ABFC", tint: "#EDE9FE" },
  "hip-hop": { base: "#C2410C", deep: "#431407", highlight: "#FDE047", tint: "#FFEDD5" },
  soul: { base: "#A16207", deep: "#422006", highlight: "#FDE047", tint: "#FEF9C3" },
  jazz: { base: "#2563EB", deep: "#172554", highlight: "#FCD34D", tint: "#DBEAFE" },
  blues: { base: "#1E3A8A", deep: "#0B1437", highlight: "#BAE6FD", tint: "#E0E7FF" },
  folk: { base: "#4D7C0F", deep: "#1A2E05", highlight: "#FDE68A", tint: "#ECFCCB" },
  reggae: { base: "#15803D", deep: "#052E16", highlight: "#FACC15", tint: "#DCFCE7" },
  latin: { base: "#9F1239", deep: "#3F0416", highlight: "#FB923C", tint: "#FFE4E6" },
  classical: { base: "#78350F", deep: "#2A1204", highlight: "#FEF3C7", tint: "#FEF3C7" },
};

export const mutedPalette = { base: "#A3ACB9", deep: "#6B7585", highlight: "#EEF1F5" };

export const fonts = {
  medium: "Manrope_500Medium",
  semiBold: "Manrope_600SemiBold",
  bold: "Manrope_700Bold",
  extraBold: "Manrope_800ExtraBold",
  titleBold: "Chivo_700Bold",
  title: "Chivo_900Black",
};

const title = { fontFamily: fonts.title, color: colors.textStrong };
const strong = { fontFamily: fonts.bold, color: colors.textStrong };
const capitals = { fontFamily: fonts.extraBold, textTransform: "uppercase" };

export const textVariants = {
  display: { ...title, fontSize: 36, lineHeight: 42, letterSpacing: -1 },
  title: { ...title, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { ...title, fontSize: 20, lineHeight: 25, letterSpacing: -0.2 },
  figure: { ...title, fontFamily: fonts.titleBold, fontSize: 16, lineHeight: 22 },
  subheading: { ...strong, fontSize: 16, lineHeight: 22 },
  label: { ...strong, fontSize: 14, lineHeight: 20 },
  captionStrong: { ...strong, fontSize: 12, lineHeight: 17 },
  bodyLarge: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 23, color: colors.textBody },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20, color: colors.textBody },
  caption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17, color: colors.textMuted },
  button: { ...capitals, fontSize: 12, lineHeight: 16, letterSpacing: 1.1 },
  overline: {
    ...capitals,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    color: colors.textMuted,
  },
};

export const radii = { card: 24, nested: 16, icon: 12, pill: 999 };

export const sizes = { gutter: 16, touchTarget: 44, control: 48 };

export const shadows = {
  card: "0 2px 8px rgba(148, 163, 184, 0.14)",
  raised: "0 2px 10px rgba(15, 23, 42, 0.16)",
  floating: "0 4px 16px rgba(15, 23, 42, 0.14)",
  primary: "0 4px 10px rgba(4, 120, 87, 0.22)",
};
