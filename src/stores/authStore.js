import { jwtDecode } from "jwt-decode";
import { create } from "zustand";
import { showToast } from "./toastStore";

const SIGNED_OUT_STATE = { token: null, userId: null, expiresAtMs: null };

export const useAuthStore = create(() => ({
  ...SIGNED_OUT_STATE,
  /** The guest's action that opened Sign in. It runs after a successful sign-in. */
  pendingAction: null,
}));

export function setToken(token) {
  const { sub, exp } = jwtDecode(token);
  useAuthStore.setState({ token, userId: sub, expiresAtMs: exp * 1000 });
}

export function clearToken() {
  useAuthStore.setState(SIGNED_OUT_STATE);
}

/** Ends a session that the server refused as expired or revoked, and tells the user. */
export function clearRefusedToken() {
  if (!useAuthStore.getState().token) return;
  clearToken();
  showToast("You've been signed out. Sign in again to use your account.", { tone: "info" });
}

/** Calls `listener` when an account signs out or is replaced. Returns the unsubscribe function. */
export function subscribeToSignOut(listener) {
  return useAuthStore.subscribe(({ userId }, previous) => {
    if (previous.userId && previous.userId !== userId) listener();
  });
}

/** Returns the signed-in user's id, or null for a guest. */
export function useUserId() {
  return useAuthStore((state) => state.userId);
}
