import apiClient from "../lib/apiClient";

/** @import { PlanResponse } from "../lib/apiTypes" */

const getPlanPath = (gigId) => `/plans/${encodeURIComponent(gigId)}`;

/**
 * Follows the cursor until it reaches past plans, so the first page holds every upcoming plan.
 *
 * @returns {Promise<{items: PlanResponse[], nextCursor: string | null}>}
 */
export async function listPlans(cursor) {
  const page = await apiClient.get("/plans", { params: { cursor } });
  if (!page.nextCursor || page.items.at(-1).isPast) return page;
  const nextPage = await listPlans(page.nextCursor);
  return { ...nextPage, items: [...page.items, ...nextPage.items] };
}

/** @returns {Promise<PlanResponse>} */
export function addPlan(gigId) {
  return apiClient.post("/plans", { gigId });
}

/** @returns {Promise<PlanResponse>} */
export function setCalendarEventId(gigId, calendarEventId) {
  return apiClient.patch(getPlanPath(gigId), { calendarEventId });
}

export async function removePlan(gigId) {
  await apiClient.delete(getPlanPath(gigId));
}
