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

export function useSignOutMutation() {
  const userId = useUserId();
  return useMutation({
    mutationFn: accountApi.revokeSession,
    async onSuccess() {
      clearToken();
      await clearAccountStorage(userId);
    },
    meta: { invalidates: [] },
  });
}
