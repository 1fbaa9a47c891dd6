import { fonts } from "./theme";

export const fontAssets = {
  [fonts.medium]: require("../../assets/fonts/Manrope_500Medium.ttf"),
  [fonts.semiBold]: require("../../assets/fonts/Manrope_600SemiBold.ttf"),
  [fonts.bold]: require("../../assets/fonts/Manrope_700Bold.ttf"),
  [fonts.extraBold]: require("../../assets/fonts/Manrope_800ExtraBold.ttf"),
  [fonts.titleBold]: require("../../assets/fonts/Chivo_700Bold.ttf"),
  [fonts.title]: require("../../assets/fonts/Chivo_900Black.ttf"),
};
