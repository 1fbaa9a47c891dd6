import { act, renderHook } from "@testing-library/react-native";
import createProviders from "../../tests/support/createProviders";
import useApiForm from "./useApiForm";

async function submitEditedForm(onSubmit) {
  const reportError = jest.fn();
  const { result } = renderHook(() => useApiForm({ defaultValues: { title: "" }, onSubmit }), {
    wrapper: createProviders({ crashReporter: { reportError } }),
  });
  await act(async () => result.current.setValue("title", "Porch Light", { shouldDirty: true }));
  await act(() => result.current.submitForm());
  return { form: result.current, reportError };
}

test.each([
  ["successful", { id: "track-id" }, false],
  ["cancelled", null, true],
])(
  "after a %s submission with result %j, hasUnsavedChanges is %s",
  async (outcome, result, expected) => {
    const { form } = await submitEditedForm(async () => result);

    expect(form.hasUnsavedChanges).toBe(expected);
  },
);

describe("an error that is not a refusal", () => {
  const error = new TypeError("token is undefined");
  const throwError = () => Promise.reject(error);

  test("shows a message", async () => {
    expect((await submitEditedForm(throwError)).form.errorMessage).toMatch("try again");
  });

  test("is reported", async () => {
    expect((await submitEditedForm(throwError)).reportError).toHaveBeenCalledWith(error);
  });
});
