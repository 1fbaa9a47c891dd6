import { getGigPhase, hasGigTimePassed } from "./gigTiming";
import { insertSectionLabels } from "./sectionRows";

/** Splits plans into those that are on now, and list rows: upcoming in order, then past. */
export function buildPlanSections(plans, nowMs) {
  const sortedPlans = plans
    .map((plan) => ({ ...plan, id: plan.gig.id }))
    .sort((first, second) => Date.parse(first.gig.startsAt) - Date.parse(second.gig.startsAt));
  const isOnNow = ({ gig }) => getGigPhase(gig, nowMs) === "onNow";
  // A cancelled gig stays upcoming until its time has passed.
  const isPast = ({ gig }) => hasGigTimePassed(gig, nowMs);

  const upcomingPlans = sortedPlans.filter((plan) => !isOnNow(plan) && !isPast(plan));
  const pastPlans = sortedPlans.filter(isPast).reverse();
  return {
    onNowPlans: sortedPlans.filter(isOnNow),
    rows: insertSectionLabels([...upcomingPlans, ...pastPlans], (plan) =>
      isPast(plan) ? "Past" : "Coming up",
    ),
  };
}
