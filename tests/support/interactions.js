import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Modal, Platform } from "react-native";

/** Waits for an enabled control with the role and accessible name, and presses it. */
export async function pressControl(role, name) {
  // One synchronous step, so that the control cannot remount between the query and the press.
  await waitFor(() => fireEvent.press(screen.getByRole(role, { name, disabled: false })));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Picks a `yyyy-MM-dd` date or an `HH:mm` time in a DateField. */
export async function pickDate(label, value) {
  await pressButton(label);
  await fillField("Picker value", value);
}

/** Presses Android's back button, or on iOS the header's. An open modal receives it instead. */
export async function pressBack() {
  const modal = screen.UNSAFE_queryByType(Modal);
  if (modal) fireEvent(modal, "requestClose");
  else if (Platform.OS === "android") act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  else await pressButton("Back");
}
