import { useIsFocused } from "@react-navigation/native";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Modal, Text } from "react-native";
import ModalLayer from "./ModalLayer";

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }));

function SheetWithDialog({ isDialogOpen = true, onDialogClose }) {
  return (
    <ModalLayer onClose={jest.fn()}>
      <Text>Sheet</Text>
      {isDialogOpen && (
        <ModalLayer onClose={onDialogClose}>
          <Text>Dialog</Text>
        </ModalLayer>
      )}
    </ModalLayer>
  );
}

beforeEach(() => useIsFocused.mockReturnValue(true));

test("nested layers share one native modal", () => {
  render(<SheetWithDialog />);

  expect(screen.getByText("Dialog")).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test("the back button closes the top layer", () => {
  const onDialogClose = jest.fn();
  render(<SheetWithDialog onDialogClose={onDialogClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

  expect(onDialogClose).toHaveBeenCalled();
});

test("a layer is hidden from screen readers while another covers it", () => {
  render(<SheetWithDialog />);
  expect(screen.queryByText("Sheet")).not.toBeOnTheScreen();

  screen.rerender(<SheetWithDialog isDialogOpen={false} />);

  expect(screen.getByText("Sheet")).toBeOnTheScreen();
});

test("the layers of a screen that loses focus are hidden", () => {
  render(<SheetWithDialog />);

  useIsFocused.mockReturnValue(false);
  screen.rerender(<SheetWithDialog />);

  expect(screen.toJSON()).toBeNull();
});
