import { colors, fonts } from "./theme";

export const navigationTheme = {
  dark: false,
  colors: {
    primary: colors.brand,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.border,
    notification: colors.brand,
  },
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: "normal" },
    medium: { fontFamily: fonts.medium, fontWeight: "normal" },
    bold: { fontFamily: fonts.semibold, fontWeight: "normal" },
    heavy: { fontFamily: fonts.bold, fontWeight: "normal" },
  },
};
