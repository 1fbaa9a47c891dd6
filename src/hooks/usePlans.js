import { useMutation, useMutationState } from "@tanstack/react-query";
import queryClient from "../lib/queryClient";
import * as planApi from "../services/planApi";
import { useUserId } from "../stores/authStore";
import { useAskNotificationPermission } from "./useNotificationPermission";
import usePagedQuery from "./usePagedQuery";
import useRequireAccount from "./useRequireAccount";

const PLAN_CHANGE_KEY = ["planChange"];

/** The prefix of every query that a change to the user's plans invalidates. */
export const getPlansKey = (userId) => ["plans", userId];

/** Returns `plans` with the gig's plan replaced by `plan`, or removed if there is no `plan`. */
function replacePlan(plans, gigId, plan) {
  const otherPlans = plans.filter((candidate) => candidate.gig.id !== gigId);
  return plan ? [...otherPlans, plan] : otherPlans;
}

async function cachePlan(queryKey, gigId, plan) {
  await queryClient.cancelQueries({ queryKey });
  const updatePage = (page, index) => ({
    ...page,
    items: replacePlan(page.items, gigId, index === 0 ? plan : null),
  });
  queryClient.setQueryData(
    queryKey,
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
  queryClient.invalidateQueries({ queryKey });
}

/** `plans` includes the changes that are still being saved, so a failed change rolls back. */
export function usePlans() {
  const userId = useUserId();
  const query = usePagedQuery({
    queryKey: getPlansKey(userId),
    fetchPage: planApi.listPlans,
    enabled: userId !== null,
    gcTime: Infinity,
    meta: { isPersisted: true, maxPersistedPages: 1 },
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: PLAN_CHANGE_KEY, status: "pending" },
    select: (mutation) => mutation.state.variables,
  });

  let plans = query.data?.items ?? [];
  for (const { gig, isPlanned } of pendingChanges) {
    plans = replacePlan(plans, gig.id, isPlanned ? { gig } : null);
  }
  return { query, plans };
}

/** Takes `{gig, isPlanned}`. */
export function usePlanChangeMutation() {
  const userId = useUserId();
  return useMutation({
    mutationKey: PLAN_CHANGE_KEY,
    mutationFn: ({ gig, isPlanned }) =>
      isPlanned ? planApi.addPlan(gig.id) : planApi.removePlan(gig.id),
    onSuccess: (plan, { gig }) => cachePlan(getPlansKey(userId), gig.id, plan),
    // A scope sends rapid changes in order.
    scope: { id: "plans" },
    meta: { invalidates: [] },
  });
}

export function usePlan(gig) {
  const { plans } = usePlans();
  const { mutate } = usePlanChangeMutation();
  const requireAccount = useRequireAccount();
  const askNotificationPermission = useAskNotificationPermission();

  const isPlanned = plans.some((plan) => plan.gig.id === gig.id);
  const addPlan = () => mutate({ gig, isPlanned: true }, { onSuccess: askNotificationPermission });
  const removePlan = () => mutate({ gig, isPlanned: false });
  return { isPlanned, togglePlan: () => requireAccount(isPlanned ? removePlan : addPlan) };
}
