import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import DeviceDatePicker from "./DeviceDatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const nativePicker = Platform.select({
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirmDate: (date) => nativePicker.getProps().onValueChange({}, date),
    dismissPicker: () => nativePicker.getProps().onDismiss(),
  },
  ios: {
    getProps: () => DateTimePicker.mock.lastCall[0],
    confirmDate(date) {
      act(() => nativePicker.getProps().onValueChange({}, date));
      fireEvent.press(screen.getByRole("button", { name: "Done" }));
    },
    dismissPicker: () => fireEvent.press(screen.getByRole("button", { name: "Close" })),
  },
});

function renderPicker(props = { mode: "date", value: "2000-01-01" }) {
  const callbacks = { onSelect: jest.fn(), onDismiss: jest.fn() };
  render(<DeviceDatePicker title="Date" {...props} {...callbacks} />, {
    wrapper: NavigationContainer,
  });
  return callbacks;
}

test("a date picked at 00:20 in Auckland keeps its calendar day", () => {
  const { onSelect } = renderPicker();

  nativePicker.confirmDate(new Date("2005-06-10T00:20:00+12:00"));

  expect(onSelect).toHaveBeenCalledWith("2005-06-10");
});

test("dates before 1970 are selectable", () => {
  renderPicker();

  expect(nativePicker.getProps().minimumDate.getFullYear()).toBe(1900);
});

test("a time is returned as wall-clock time", () => {
  const { onSelect } = renderPicker({ mode: "time", value: "20:00" });

  nativePicker.confirmDate(new Date(2020, 5, 15, 21, 30));

  expect(onSelect).toHaveBeenCalledWith("21:30");
});

test("a cancelled picker selects nothing", () => {
  const { onSelect, onDismiss } = renderPicker();

  nativePicker.dismissPicker();

  expect(onDismiss).toHaveBeenCalled();
  expect(onSelect).not.toHaveBeenCalled();
});
