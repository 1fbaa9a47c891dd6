import { act, renderHook, waitFor } from "@testing-library/react-native";
import createProviders from "../../tests/support/createProviders";
import useSaveProfileMutation from "./useSaveProfileMutation";

function renderCreation() {
  const api = {
    createProfile: jest.fn().mockResolvedValue({ id: "band-id" }),
    updateProfile: jest.fn().mockResolvedValue({ id: "band-id" }),
  };
  const { result } = renderHook(() => useSaveProfileMutation(undefined, api), {
    wrapper: createProviders(),
  });

  async function saveProfile(fields, expectedStatus) {
    act(() => result.current.mutate(fields));
    await waitFor(() => expect(result.current.status).toBe(expectedStatus));
  }

  return { ...api, saveProfile };
}

async function retryAfterLostResponse(editedFields) {
  const creation = renderCreation();
  creation.createProfile.mockRejectedValueOnce(new Error("Network Error"));
  await creation.saveProfile({ name: "Paper Lanterns" }, "error");
  await creation.saveProfile(editedFields, "success");
  return creation;
}

test("a first attempt sends no update", async () => {
  const { saveProfile, updateProfile } = renderCreation();

  await saveProfile({ name: "Paper Lanterns" }, "success");

  expect(updateProfile).not.toHaveBeenCalled();
});

test("a retry repeats the request id", async () => {
  const { createProfile } = await retryAfterLostResponse({ name: "Paper Kites" });

  const [firstId, secondId] = createProfile.mock.calls.map(([fields]) => fields.clientRequestId);
  expect(firstId).toEqual(expect.any(String));
  expect(secondId).toBe(firstId);
});

test("a retry saves the edits made since the first attempt", async () => {
  const { updateProfile } = await retryAfterLostResponse({ name: "Paper Kites" });

  expect(updateProfile).toHaveBeenCalledWith("band-id", { name: "Paper Kites" });
});
