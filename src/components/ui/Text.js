import { Text as NativeText } from "react-native";
import { textVariants } from "../../constants/theme";

/** @param {{variant?: keyof typeof textVariants, color?: string}} props */
export default function Text({ variant = "body", color, style, ...props }) {
  return <NativeText style={[textVariants[variant], color && { color }, style]} {...props} />;
}
