import { NavigationContainer } from "@react-navigation/native";
import { render } from "@testing-library/react-native";
import Trash from "lucide-react-native/icons/trash";
import { pressButton } from "../../../tests/support/interactions";
import MutationDialog from "./MutationDialog";

/** `isPending` stays false, as it does until the render that follows a press. */
async function confirmTwice(mutate) {
  const mutation = { mutate, isPending: false };
  render(<MutationDialog icon={Trash} confirmLabel="Delete" mutation={mutation} />, {
    wrapper: NavigationContainer,
  });
  await pressButton("Delete");
  await pressButton("Delete");
}

test("a double press runs the mutation once", async () => {
  const mutate = jest.fn();

  await confirmTwice(mutate);

  expect(mutate).toHaveBeenCalledTimes(1);
});

test("a press after a failure runs the mutation again", async () => {
  const mutate = jest.fn((variables, { onError }) => onError(new Error("Server unreachable")));

  await confirmTwice(mutate);

  expect(mutate).toHaveBeenCalledTimes(2);
});
