import { useRef } from "react";

// Leaves room for the error or the submit button below the input.
const BOTTOM_MARGIN = 76;

/** Keeps the focused input visible when the keyboard shrinks its scroll view, which iOS does not. */
export default function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedInputRef = useRef(null);

  function revealFocusedInput({ nativeEvent: { layout } }) {
    if (!focusedInputRef.current) return;
    const { bottom } = focusedInputRef.current.getBoundingClientRect();
    const { top } = contentRef.current.getBoundingClientRect();
    const y = bottom - top + BOTTOM_MARGIN - layout.height;
    if (y > 0) scrollViewRef.current.scrollTo({ y, animated: false });
  }

  return {
    scrollViewProps: { ref: scrollViewRef, onLayout: revealFocusedInput },
    contentProps: {
      ref: contentRef,
      onFocus: ({ target }) => (focusedInputRef.current = target),
      onBlur: () => (focusedInputRef.current = null),
    },
  };
}
