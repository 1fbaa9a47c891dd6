import { create } from "zustand";

export const useToastStore = create(() => ({
  toast: null,
  /** Mounted ToastHost ids, in stacking order. Only the last host shows the toast. */
  hostIds: [],
}));

/** @param {{tone?: "success" | "info" | "warning" | "danger", action?: {label: string, onPress: Function}}} options */
export function showToast(message, { tone = "success", action } = {}) {
  useToastStore.setState({ toast: { message, tone, action } });
}

export function showErrorToast(error) {
  showToast(error.message, { tone: "danger" });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
