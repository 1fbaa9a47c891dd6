import { renderHook } from "@testing-library/react-native";
import useFocusedInputScroll from "./useFocusedInputScroll";

test.each([
  ["below the visible area scrolls into view", 400, [[{ y: 224, animated: false }]]],
  ["in the visible area stays in place", 60, []],
])("a focused input %s", (name, inputTop, expectedCalls) => {
  const { scrollViewProps, contentProps } = renderHook(useFocusedInputScroll).result.current;
  const scrollTo = jest.fn();
  const measureLayout = (content, onSuccess) => onSuccess(0, inputTop, 320, 48);
  scrollViewProps.ref.current = { scrollTo };
  contentProps.onFocus({ target: { measureLayout } });

  scrollViewProps.onLayout({ nativeEvent: { layout: { height: 300 } } });

  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});
