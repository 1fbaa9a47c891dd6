import { getAgreementStatus, isPastCancelDeadline } from "./agreementText";

const PENDING_AGREEMENT = {
  state: "pending_signatures",
  viewerParty: "band",
  allowedActions: [],
  bandSignedAt: null,
  cancelledBy: null,
};

test.each([
  ["Your turn", { allowedActions: ["sign"] }],
  ["Their turn", { bandSignedAt: "2030-04-02T21:05:00Z" }],
  ["Date passed", {}],
  ["Booked", { state: "active" }],
  ["Completed", { state: "completed" }],
  ["Not signed", { state: "cancelled" }],
  ["Cancelled", { state: "cancelled", cancelledBy: "user" }],
  ["Cancelled late", { state: "cancelled", cancelledBy: "user", lateCancel: true }],
])("the status is %s for %j", (expectedLabel, fields) => {
  expect(getAgreementStatus({ ...PENDING_AGREEMENT, ...fields }).label).toBe(expectedLabel);
});

test.each([
  [0, false],
  [1, true],
])("%i ms after the cancellation deadline, isPastCancelDeadline is %s", (offsetMs, expected) => {
  const cancelDeadline = "2030-05-11T02:00:00Z";

  expect(isPastCancelDeadline({ cancelDeadline }, Date.parse(cancelDeadline) + offsetMs)).toBe(
    expected,
  );
});
