import { useState } from "react";
import { useWindowDimensions } from "react-native";

/** Returns a view's size and its `onLayout` handler. The size is the window's until measured. */
export default function useLayoutSize() {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState(windowSize);

  function updateSize({ nativeEvent: { layout } }) {
    // A hidden screen measures zero.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [size, updateSize];
}
