export function buildProposal(server, overrides) {
  const defaults = { version: 1, sequenceNumber: 1, cancelNoticeDays: 7 };
  return server.buildFixture("ProposalResponse", { ...defaults, ...overrides });
}

/** Returns an unsigned agreement, as its band sees it. */
export function buildAgreement(server, overrides) {
  return server.buildFixture("AgreementDetail", {
    band: server.buildFixture("BandSummary", { name: "Paper Lanterns" }),
    venue: server.buildFixture("VenueSummary", { name: "The Copper Heron" }),
    state: "pending_signatures",
    viewerParty: "band",
    allowedActions: ["message", "counter", "sign"],
    cancelReason: "",
    lateCancel: false,
    proposals: [buildProposal(server)],
    ...overrides,
  });
}
