import { act, renderHook, waitFor } from "@testing-library/react-native";
import { CanceledError } from "axios";
import createProviders from "../../tests/support/createProviders";
import useUpload from "./useUpload";

/** Reports 40% and then stays pending until `signal` aborts. */
function sendStalledUpload(file, { onProgress, signal }) {
  onProgress(0.4);
  return new Promise((resolve, reject) => {
    signal.addEventListener("abort", () => reject(new CanceledError()));
  });
}

async function startStalledUpload() {
  const { result } = renderHook(() => useUpload(sendStalledUpload), { wrapper: createProviders() });
  const response = result.current.startUpload();
  await waitFor(() => expect(result.current.progress).toBeGreaterThan(0));
  return { result, response };
}

test("reports the progress of a running upload", async () => {
  const { result } = await startStalledUpload();

  expect(result.current.progress).toBe(0.4);
  await act(async () => result.current.cancelUpload());
});

test("a cancelled upload resolves with null instead of failing", async () => {
  const { result, response } = await startStalledUpload();

  await act(async () => result.current.cancelUpload());

  await expect(response).resolves.toBeNull();
});
