import { useMutation, useQuery } from "@tanstack/react-query";
import { clearAccountStorage } from "../lib/accountStorage";
import queryClient from "../lib/queryClient";
import * as accountApi from "../services/accountApi";
import { clearToken, setToken, useUserId } from "../stores/authStore";

const getCurrentUserKey = (userId) => ["currentUser", userId];

export function useCurrentUserQuery() {
  const userId = useUserId();
  return useQuery({
    queryKey: getCurrentUserKey(userId),
    queryFn: accountApi.getCurrentUser,
    enabled: userId !== null,
    gcTime: Infinity,
    meta: { isPersisted: true },
  });
}

export function useUpdateUserMutation({ showsErrorInline = false } = {}) {
  return useMutation({
    mutationFn: accountApi.updateCurrentUser,
    // A scope sends overlapping updates one at a time, in order.
    scope: { id: "currentUser" },
    onSuccess: (user) => queryClient.setQueryData(getCurrentUserKey(user.id), user),
    meta: { showsErrorInline },
  });
}

export function useRequestCodeMutation({ showsErrorInline = false } = {}) {
  return useMutation({
    mutationFn: accountApi.requestSignInCode,
    meta: { showsErrorInline, invalidates: [] },
  });
}

export function useVerifyCodeMutation() {
  return useMutation({
    mutationFn: accountApi.verifySignInCode,
    onSuccess({ token, user }) {
      setToken(token);
      queryClient.setQueryData(getCurrentUserKey(user.id), user);
    },
    meta: { showsErrorInline: true, invalidates: [] },
  });
}

/** Sends a request that revokes the session, and then clears the account's data on the phone. */
async function endSession(sendRequest) {
  // Read first, because the socket can report the revocation before the response arrives.
  const { userId } = useAuthStore.getState();
  await sendRequest();
  clearToken();
  await clearAccountStorage(userId);
}

export function useSignOutMutation() {
  return useMutation({
    mutationFn: () => endSession(accountApi.revokeSession),
    meta: { invalidates: [] },
  });
}
