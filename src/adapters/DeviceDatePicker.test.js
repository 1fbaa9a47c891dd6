import { NavigationContainer } from "@react-navigation/native";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { pressButton } from "../../tests/support/interactions";
import { createNativeError } from "../../tests/support/native/expoModules";
import { pickerDialogModule } from "../../tests/support/native/turboModules";
import { describeOnPlatform } from "../../tests/support/platforms";
import DeviceDatePicker from "./DeviceDatePicker";

let closeDialog;
const getPickerView = () => screen.UNSAFE_getByType("RNDateTimePicker");

const nativePicker = Platform.select({
  android: {
    getOptions: () => pickerDialogModule.open.mock.lastCall[0],
    confirmValue: (mode, timestamp) =>
      act(async () => closeDialog({ action: `${mode}SetAction`, timestamp, utcOffset: 720 })),
    cancelPicker: () => act(async () => closeDialog({ action: "dismissedAction" })),
  },
  ios: {
    getOptions: () => getPickerView().props,
    confirmValue(mode, timestamp) {
      act(() => getPickerView().props.onChange({ nativeEvent: { timestamp, utcOffset: 720 } }));
      return pressButton("Done");
    },
    cancelPicker: () => pressButton("Close"),
  },
});

function renderPicker(props) {
  const callbacks = { onSelect: jest.fn(), onDismiss: jest.fn() };
  render(
    <DeviceDatePicker title="Date" mode="date" value="2000-01-01" {...props} {...callbacks} />,
    {
      wrapper: NavigationContainer,
    },
  );
  return callbacks;
}

beforeEach(() => {
  pickerDialogModule.open.mockReturnValue(new Promise((resolve) => (closeDialog = resolve)));
});

test("a date picked at 00:20 in Auckland keeps its calendar day", async () => {
  const { onSelect } = renderPicker();

  await nativePicker.confirmValue("date", Date.parse("2005-06-10T00:20:00+12:00"));

  expect(onSelect).toHaveBeenCalledWith("2005-06-10");
});

test("dates before 1970 are selectable", () => {
  renderPicker();

  expect(nativePicker.getOptions().minimumDate).toBeLessThan(Date.parse("1958-11-23"));
});

test("a time is returned as wall-clock time", async () => {
  const { onSelect } = renderPicker({ mode: "time", value: "20:00" });

  await nativePicker.confirmValue("time", Date.parse("2020-06-15T21:30:00+12:00"));

  expect(onSelect).toHaveBeenCalledWith("21:30");
});

test("a cancelled picker selects nothing", async () => {
  const { onSelect, onDismiss } = renderPicker();

  await nativePicker.cancelPicker();

  expect(onDismiss).toHaveBeenCalled();
  expect(onSelect).not.toHaveBeenCalled();
});

describeOnPlatform("android", () => {
  test("a dialog that fails to open is dismissed, so that its field can open it again", async () => {
    pickerDialogModule.open.mockRejectedValue(createNativeError("E_NO_ACTIVITY", "Not attached"));

    const { onDismiss } = renderPicker();

    await waitFor(() => expect(onDismiss).toHaveBeenCalled());
  });
});

describeOnPlatform("ios", () => {
  test("a value before the minimum is confirmed as the date that the picker shows", async () => {
    const { onSelect } = renderPicker({ value: "2030-05-01", minimumDate: "2030-05-17" });

    await pressButton("Done");

    expect(onSelect).toHaveBeenCalledWith("2030-05-17");
  });
});
