import { useMutation, useQuery } from "@tanstack/react-query";
import { differenceInHours } from "date-fns/differenceInHours";
import { useAdapters } from "../adapters/AdapterContext";
import ApiError from "../lib/ApiError";
import queryClient from "../lib/queryClient";
import { showPermissionToast } from "../services/externalApps";
import * as reminders from "../services/reminders";
import { useUserId } from "../stores/authStore";
import { showErrorToast, showToast } from "../stores/toastStore";
import { getPlansKey, usePlanChangeMutation, usePlans } from "./usePlans";
import useRequireAccount from "./useRequireAccount";

const getRemindersKey = (userId) => [...getPlansKey(userId), "reminders"];

/** Each fetch reconciles the calendar. `data` holds the ids of the gigs that have a reminder. */
export function useRemindersQuery({ refetchOnMount = false } = {}) {
  const { calendar } = useAdapters();
  const userId = useUserId();
  return useQuery({
    queryKey: getRemindersKey(userId),
    queryFn: () => reminders.reconcileReminders(calendar, userId),
    enabled: userId !== null,
    refetchOnMount,
    meta: { isPersisted: true },
  });
}

function describeNewReminder({ startsAt }) {
  const leadHours = reminders.REMINDER_LEAD_HOURS;
  return differenceInHours(startsAt, Date.now()) >= leadHours
    ? `In your calendar, with an alert ${leadHours} hours before.`
    : "In your calendar. It starts too soon for an alert.";
}

function useCalendarMutation(mutationFn) {
  const { crashReporter } = useAdapters();
  return useMutation({
    mutationFn,
    onError(error) {
      if (error instanceof ApiError) {
        showErrorToast(error);
      } else {
        crashReporter.reportError(error);
        showToast("We couldn't update your calendar. Please try again.", { tone: "danger" });
      }
    },
    meta: { invalidates: [], showsErrorInline: true },
  });
}

export function useReminder(gig) {
  const { calendar } = useAdapters();
  const userId = useUserId();
  const requireAccount = useRequireAccount();
  const { data: remindedGigIds = [] } = useRemindersQuery();
  const savedPlan = usePlans().query.data?.items.find((plan) => plan.gigId === gig.id);
  const planMutation = usePlanChangeMutation();

  const addMutation = useCalendarMutation(async () => {
    const plan = savedPlan ?? (await planMutation.mutateAsync({ gig, isPlanned: true }));
    if (!(await calendar.requestPermission())) {
      showPermissionToast("Saved to your plans. Allow calendar access to get a reminder.");
      return;
    }
    const gigIds = await reminders.addReminder(calendar, userId, plan.gig);
    queryClient.setQueryData(getRemindersKey(userId), gigIds);
    if (gigIds.includes(gig.id)) {
      showToast(describeNewReminder(plan.gig));
    } else {
      showToast("Saved to your plans. Set up a calendar on this phone to get a reminder.", {
        tone: "warning",
      });
    }
  });

  const removeMutation = useCalendarMutation(async () => {
    if (!(await calendar.requestPermission())) {
      showPermissionToast("Allow calendar access to remove the reminder.");
      return;
    }
    const gigIds = await reminders.removeReminder(calendar, userId, gig);
    queryClient.setQueryData(getRemindersKey(userId), gigIds);
  });

  return {
    hasReminder: remindedGigIds.includes(gig.id),
    isBusy: addMutation.isPending || removeMutation.isPending,
    addReminder: () => requireAccount(addMutation.mutate),
    removeReminder: () => removeMutation.mutate(),
  };
}
