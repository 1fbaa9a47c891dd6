import { buildPlanSections } from "./planSections";

function buildPlan(id, startsAt, state = "scheduled") {
  return { gig: { id, startsAt, state } };
}

function describeSections(plans, currentTime) {
  const { onNowPlans, rows } = buildPlanSections(plans, Date.parse(currentTime));
  return {
    onNow: onNowPlans.map((plan) => plan.id),
    rows: rows.map((row) => row.sectionLabel ?? row.id),
  };
}

test("upcoming plans are listed soonest first, and then past plans latest first", () => {
  const plans = ["01", "20", "10", "18"].map((day) => buildPlan(day, `2030-05-${day}T20:00:00Z`));

  const { rows } = describeSections(plans, "2030-05-15T12:00:00Z");

  expect(rows).toEqual(["Coming up", "18", "20", "Past", "10", "01"]);
});

test.each([
  ["00:15", { onNow: ["friday"], rows: [] }],
  ["02:31", { onNow: [], rows: ["Past", "friday"] }],
])("a gig that started on Friday at 22:30, on Saturday at %s", (time, expectedSections) => {
  const plans = [buildPlan("friday", "2030-05-17T22:30:00-05:00")];

  expect(describeSections(plans, `2030-05-18T${time}:00-05:00`)).toEqual(expectedSections);
});

test("a cancelled gig is never on now", () => {
  const plans = [buildPlan("cancelled", "2030-05-17T20:00:00Z", "cancelled")];

  expect(describeSections(plans, "2030-05-17T21:00:00Z")).toEqual({
    onNow: [],
    rows: ["Coming up", "cancelled"],
  });
});
