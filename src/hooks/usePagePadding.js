import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes } from "../constants/theme";

// Clears the curve of the tab bar.
const BOTTOM_PADDING = 28;

/** The padding of scrolling content, whose end must clear the system's navigation bar. */
export default function usePagePadding() {
  return { padding: sizes.gutter, paddingBottom: useSafeAreaInsets().bottom + BOTTOM_PADDING };
}
