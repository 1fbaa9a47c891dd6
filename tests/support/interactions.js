import { fireEvent, screen, waitFor } from "@testing-library/react-native";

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
