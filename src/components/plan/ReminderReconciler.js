import { useRemindersQuery } from "../../hooks/useReminders";

/** Reconciles the calendar at launch, on foreground, on reconnection and when plans change. */
export default function ReminderReconciler() {
  useRemindersQuery({ refetchOnMount: true });
  return null;
}
