import { renderHook } from "@testing-library/react-native";
import useFocusedInputScroll from "./useFocusedInputScroll";

test.each([
  ["below the visible area scrolls into view", 548, [[{ y: 224, animated: false }]]],
  ["in the visible area stays in place", 208, []],
])("a focused input %s", (name, inputBottom, expectedCalls) => {
  const { scrollViewProps, contentProps } = renderHook(useFocusedInputScroll).result.current;
  const scrollTo = jest.fn();
  contentProps.ref.current = { getBoundingClientRect: () => ({ top: 100 }) };
  scrollViewProps.ref.current = { scrollTo };
  contentProps.onFocus({ target: { getBoundingClientRect: () => ({ bottom: inputBottom }) } });

  scrollViewProps.onLayout({ nativeEvent: { layout: { height: 300 } } });

  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});
