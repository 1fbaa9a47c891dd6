import queryClient from "./queryClient";

/** These refusals mean that the resource changed after the screen loaded. */
export default function refetchAfterConflict(error) {
  if (error.status === 404 || error.status === 409) queryClient.invalidateQueries();
}
