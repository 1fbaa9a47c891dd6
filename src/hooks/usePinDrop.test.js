import { act, renderHook } from "@testing-library/react-native";
import { PIN_DROP_TOTAL_MS } from "../constants/mapDefaults";
import usePinDrop from "./usePinDrop";

function usePinPerGig(gigIds) {
  const gigs = gigIds.map((id) => ({ id }));
  const pins = gigs.map((gig) => ({ id: gig.id, gigs: [gig] }));
  return usePinDrop(pins, gigs, true);
}

function renderLandedPin() {
  const hook = renderHook(usePinPerGig, { initialProps: ["first"] });
  act(() => jest.advanceTimersByTime(PIN_DROP_TOTAL_MS));
  return hook;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a pin has landed after PIN_DROP_TOTAL_MS", () => {
  expect(renderLandedPin().result.current.landedPins).toMatchObject([{ id: "first" }]);
});

test("after a refetch, only the pin of a new gig drops", () => {
  const { result, rerender } = renderLandedPin();

  rerender(["first", "second"]);

  expect(result.current.droppingPins).toMatchObject([{ id: "second" }]);
});
