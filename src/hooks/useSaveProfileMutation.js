import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";

/** Updates a band or a venue, or creates one if `profileId` is undefined. */
export default function useSaveProfileMutation(profileId, { createProfile, updateProfile }) {
  const clientRequestId = useRef(null);

  async function createProfileOnce(fields) {
    const isRetry = clientRequestId.current !== null;
    clientRequestId.current ??= randomUUID();
    const profile = await createProfile({ ...fields, clientRequestId: clientRequestId.current });
    // After a lost response, the server returns the first attempt's profile, without later edits.
    return isRetry ? updateProfile(profile.id, fields) : profile;
  }

  return useMutation({
    mutationFn: (fields) =>
      profileId ? updateProfile(profileId, fields) : createProfileOnce(fields),
    meta: { showsErrorInline: true },
  });
}
