import { render, screen } from "@testing-library/react-native";
import { ScrollView, View } from "react-native";
import createProviders from "../../../tests/support/createProviders";
import { pressButton } from "../../../tests/support/interactions";
import { sizes } from "../../constants/theme";
import useApiForm from "../../hooks/useApiForm";
import FormBody from "./FormBody";
import StylesField from "./StylesField";

function StylesForm() {
  const form = useApiForm({ defaultValues: { styles: [] } });
  return (
    <FormBody form={form} submitLabel="Save">
      <StylesField control={form.control} name="styles" rules={{ required: "Choose a style." }} />
    </FormBody>
  );
}

test("submitting scrolls to an invalid field that has no text input", async () => {
  const fieldY = 900;
  View.prototype.measureLayout.mockImplementationOnce((ancestor, reportLayout) =>
    reportLayout(0, fieldY),
  );
  render(<StylesForm />, { wrapper: createProviders() });

  await pressButton("Save");

  await screen.findByText("Choose a style.");
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    y: fieldY - sizes.gutter,
    animated: true,
  });
});
