import { MutationObserver } from "@tanstack/react-query";
import ApiError from "./ApiError";
import queryClient, { invalidateOutdatedQueries } from "./queryClient";

test.each([
  [404, true],
  [409, true],
  [422, false],
])("a mutation refused with status=%i invalidates the cache: %s", async (status, expected) => {
  queryClient.setQueryData(["slot"], { state: "open" });
  const error = new ApiError({ code: "refused", message: "Refused.", status });
  const mutation = new MutationObserver(queryClient, { mutationFn: () => Promise.reject(error) });

  await Promise.allSettled([mutation.mutate()]);

  expect(queryClient.getQueryState(["slot"]).isInvalidated).toBe(expected);
});

test.each([
  [0, false],
  [120_000, true],
])("data of ageMs=%i is outdated: %s", (ageMs, expected) => {
  queryClient.setQueryData(["offers"], [], { updatedAt: Date.now() - ageMs });

  invalidateOutdatedQueries();

  expect(queryClient.getQueryState(["offers"]).isInvalidated).toBe(expected);
});
