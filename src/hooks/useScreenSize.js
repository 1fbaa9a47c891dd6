import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 640;

/** Tells a layout when to give up decoration for content. Larger text makes a screen narrower. */
export default function useScreenSize() {
  const { width, height, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < MIN_REGULAR_WIDTH, isShort: height < MIN_REGULAR_HEIGHT };
}
