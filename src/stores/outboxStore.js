import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";

/**
 * @typedef {object} UnsentMessage
 * @property {string} clientMessageId
 * @property {string} applicationId
 * @property {string} body
 * @property {?{message: string, isRefusal: boolean}} failure A refusal waits for a manual retry.
 */

export const useOutboxStore = create(() => ({
  /** @type {UnsentMessage[]} Oldest first. Only `services/messageOutbox` changes it. */
  messages: [],
}));

export function useUnsentMessages(applicationId) {
  return useOutboxStore(
    useShallow(({ messages }) => messages.filter((item) => item.applicationId === applicationId)),
  );
}

export function useUnsentMessageCount() {
  return useOutboxStore(({ messages }) => messages.length);
}
