export const colors = {
  brand: "#F25100",
  accent: "#FF991C",
  brandText: "#C2410C",
  brandFill: "#FFEDDC",
  brandSurface: "#FFF7ED",

  text: "#111827",
  textSecondary: "#5B6472",
  textInverse: "#FFFFFF",

  page: "#FFFFFF",
  pageGrouped: "#F5F7FA",
  fill: "#F9FAFB",
  fillStrong: "#F3F4F6",
  border: "#E5E7EB",
  inputBorder: "#8B929E",
  handle: "#CBD3DC",

  success: "#047857",
  successFill: "#DFF3E3",
  error: "#B91C1C",
  errorFill: "#FEE9E9",
  pending: "#B45309",
  pendingFill: "#FFF4E1",
  star: "#F59E0B",

  banner: "#1F2937",
  scrim: "rgba(17, 24, 39, 0.5)",
  translucent: "rgba(255, 255, 255, 0.3)",
  transparent: "transparent",
  black: "#000000",

  ride: "#FFE5E5",
  food: "#FDE8D7",
  courier: "#DFF3E3",
  bills: "#FFF4E1",
  dramas: "#E6E6FA",
  dramasText: "#5B21B6",
  driver: "#E0F7FA",
  driverText: "#0E7490",

  mapLand: "#EEF0F2",
};

/** Each tone names a background token and the foreground token that is readable on it. */
export const tones = {
  brand: { background: "brandFill", foreground: "brandText" },
  neutral: { background: "fillStrong", foreground: "textSecondary" },
  success: { background: "successFill", foreground: "success" },
  pending: { background: "pendingFill", foreground: "pending" },
  error: { background: "errorFill", foreground: "error" },
  ride: { background: "ride", foreground: "error" },
  food: { background: "food", foreground: "brandText" },
  courier: { background: "courier", foreground: "success" },
  bills: { background: "bills", foreground: "pending" },
  dramas: { background: "dramas", foreground: "dramasText" },
  driver: { background: "driver", foreground: "driverText" },
};

/** The icon and tone of each kind of message in notices, toasts and dialogs. */
export const messageStyles = {
  info: { icon: "information-circle", tone: "brand" },
  success: { icon: "checkmark-circle", tone: "success" },
  warning: { icon: "warning", tone: "pending" },
  error: { icon: "alert-circle", tone: "error" },
};

export const gradients = {
  brand: ["#E03E00", "#F56600"],
  success: ["#10B981", "#047857"],
  pending: ["#F59E0B", "#B45309"],
  error: ["#EF4444", "#B91C1C"],
  purple: ["#5B21B6", "#7C4DEB"],
  green: ["#065F46", "#05875F"],
  blue: ["#1E40AF", "#2563EB"],
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, sheet: 28, full: 999 };

export const shadows = {
  card: { boxShadow: "0 2px 10px rgba(17, 24, 39, 0.08)" },
  floating: { boxShadow: "0 4px 12px rgba(17, 24, 39, 0.15)" },
  dialog: { boxShadow: "0 10px 24px rgba(17, 24, 39, 0.25)" },
  glow: { boxShadow: "0 5px 14px rgba(242, 81, 0, 0.24)" },
};

export const fonts = {
  regular: "Poppins_400Regular",
  medium: "Poppins_500Medium",
  semibold: "Poppins_600SemiBold",
  bold: "Poppins_700Bold",
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 42 },
  heading: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26 },
  subtitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
};

export const TOUCH_TARGET = 44;
export const MAX_FONT_SCALE = 1.6;
