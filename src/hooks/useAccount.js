import { useMutation, useQuery } from "@tanstack/react-query";
import { useAdapters } from "../adapters/AdapterContext";
import { clearAccountStorage } from "../lib/accountStorage";
import queryClient from "../lib/queryClient";
import * as accountApi from "../services/accountApi";
import { clearToken, setToken, useAuthStore, useUserId } from "../stores/authStore";
import { clearRecentPlaces } from "../stores/recentPlacesStore";
import { UNREVOKED_TOKEN_STORAGE_KEY } from "./useSessionRevocation";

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

/** Runs `endServerSession`, and then deletes the token and the account's data on the phone. */
function useEndSessionMutation(endServerSession, onSuccess) {
  const { sharing, crashReporter } = useAdapters();

  async function clearPrivateData(userId) {
    clearRecentPlaces();
    await clearAccountStorage(userId);
    sharing.deleteSharedFiles();
  }

  async function endSession() {
    // Read first, because the socket can report the revocation before the response arrives.
    const { userId } = useAuthStore.getState();
    await endServerSession();
    clearToken();
    await clearPrivateData(userId).catch(crashReporter.reportError);
  }

  return useMutation({ mutationFn: endSession, onSuccess });
}

/** `onSuccess` is an option, because signing out unmounts the caller and drops `mutate` callbacks. */
export function useSignOutMutation({ onSuccess }) {
  const { secureStore } = useAdapters();

  // useSessionRevocation sends the request, so signing out needs no connection.
  async function queueRevocation() {
    const { token } = useAuthStore.getState();
    try {
      await secureStore.setItem(UNREVOKED_TOKEN_STORAGE_KEY, token);
    } catch {
      // A failing keystore must not prevent the sign-out.
      await accountApi.revokeSession(token);
    }
  }

  return useEndSessionMutation(queueRevocation, onSuccess);
}

export function useDeleteAccountMutation({ onSuccess }) {
  return useEndSessionMutation(accountApi.deleteAccount, onSuccess);
}

export function useDeleteSuspendedAccountMutation(credentials, { onSuccess }) {
  return useEndSessionMutation(() => accountApi.deleteSuspendedAccount(credentials), onSuccess);
}

/** A suspended account has no token, and passes its email and code as `credentials`. */
export function useExportAccountMutation(credentials) {
  const { sharing, crashReporter } = useAdapters();

  async function shareExport() {
    const request = credentials
      ? accountApi.exportSuspendedAccount(credentials)
      : accountApi.exportAccount();
    const json = JSON.stringify(await request, null, 2);
    try {
      await sharing.shareJson({ json, fileName: "earshot-data.json" });
    } catch (cause) {
      crashReporter.reportError(cause);
      throw new Error("We couldn't save the file. Please try again.", { cause });
    }
  }

  return useMutation({ mutationFn: shareExport, meta: { invalidates: [] } });
}
