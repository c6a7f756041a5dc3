const LIGHT = {
  page: "#F6F7EB",
  card: "#FFFFFF",
  line: "#E1E5D3",
  outline: "#7C8A75",
  ink: "#1B3A2F",
  softInk: "#2C4B40",
  button: "#7A4A2E",
  buttonEdge: "#7A4A2E",
  buttonLabel: "#F6F7EB",
  green: "#047857",
  greenTint: "#E9F9EF",
  neutral: "#78716C",
  amber: "#8A5A00",
  amberFill: "#B36F00",
  red: "#A31515",
  redTint: "#FAEEEE",
  scrim: "rgba(0, 0, 0, 0.5)",
  breakfast: "#1F8A99",
  lunch: "#2563EB",
  dinner: "#581C87",
  snacks: "#3F3F46",
};

export type Colors = typeof LIGHT;
export type ColorName = keyof Colors;
export type Scheme = "light" | "dark";

export const COLORS: Record<Scheme, Colors> = {
  light: LIGHT,
  dark: {
    ...LIGHT,
    page: "#1B3A2F",
    card: "#163126",
    line: "#244235",
    outline: "#6F9080",
    ink: "#F6F7EB",
    softInk: "#D6D8C9",
    buttonEdge: "#C08A66",
    green: "#6EE7B7",
    greenTint: "#12301F",
    neutral: "#A8A29E",
    amber: "#F59E0B",
    amberFill: "#F59E0B",
    red: "#FA7575",
    redTint: "#35221F",
    breakfast: "#2BA8BE",
    lunch: "#4C88FF",
    dinner: "#D8B4FE",
    snacks: "#F1F5F9",
  },
};
