import { useEffect } from "react";
import { useAdapters } from "../../adapters/AdapterContext";
import { useRemindersQuery } from "../../hooks/useReminders";
import ApiError from "../../lib/ApiError";

/** Reconciles the calendar at launch, on foreground, on reconnection and when plans change. */
export default function ReminderReconciler() {
  const { crashReporter } = useAdapters();
  const { error } = useRemindersQuery({ refetchOnMount: true });

  useEffect(() => {
    if (error && !(error instanceof ApiError)) crashReporter.reportError(error);
  }, [error, crashReporter]);

  return null;
}
