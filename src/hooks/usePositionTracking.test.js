import { focusManager } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import createFakeLocation, { DOWNTOWN_AUSTIN } from "../../dev/fakes/createFakeLocation";
import createProviders from "../../tests/support/createProviders";
import { usePositionStore } from "../stores/positionStore";
import usePositionTracking from "./usePositionTracking";

test("a watch that was rejected restarts on foreground", async () => {
  const location = createFakeLocation();
  jest.spyOn(location, "watchPosition").mockRejectedValueOnce(new Error("services disabled"));
  renderHook(usePositionTracking, { wrapper: createProviders({ location, crashReporter: {} }) });
  await waitFor(() => expect(location.watchPosition).toHaveBeenCalled());

  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(usePositionStore.getState().position).toMatchObject(DOWNTOWN_AUSTIN));
});
