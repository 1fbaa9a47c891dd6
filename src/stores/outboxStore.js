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
  /** The composer's text by application id, so that it survives leaving the thread. */
  drafts: {},
}));

export function setDraft(applicationId, text) {
  useOutboxStore.setState(({ drafts }) => ({ drafts: { ...drafts, [applicationId]: text } }));
}

export function useDraft(applicationId) {
  return useOutboxStore(({ drafts }) => drafts[applicationId] ?? "");
}

export function useUnsentMessages(applicationId) {
  return useOutboxStore(
    useShallow(({ messages }) => messages.filter((item) => item.applicationId === applicationId)),
  );
}

export function useUnsentMessageCount() {
  return useOutboxStore(({ messages }) => messages.length);
}
