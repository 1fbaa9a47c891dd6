export const REPORT_REASONS = [
  { id: "spam", name: "Spam or scam" },
  { id: "misleading", name: "Fake or misleading" },
  { id: "harassment", name: "Harassment or hate" },
  { id: "explicit", name: "Sexual or violent" },
  { id: "copyright", name: "Copyright" },
  { id: "other", name: "Something else" },
];

export function getReportReasonName(reasonId) {
  return REPORT_REASONS.find(({ id }) => id === reasonId).name;
}
