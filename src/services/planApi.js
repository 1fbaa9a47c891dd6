import apiClient from "../lib/apiClient";
import encodePath from "../lib/encodePath";

/** @import { PagePlanResponse, PlanResponse } from "../lib/apiTypes" */

/**
 * Follows the cursor until it reaches past plans, so the first page holds every upcoming plan.
 *
 * @returns {Promise<PagePlanResponse>}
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
  return apiClient.patch(encodePath`/plans/${gigId}`, { calendarEventId });
}

export async function removePlan(gigId) {
  await apiClient.delete(encodePath`/plans/${gigId}`);
}
