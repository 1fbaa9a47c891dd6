const axios = require("axios");
const { getEmailedCode } = require("../../e2e/support/actions");

const api = axios.create({ baseURL: process.env.E2E_API_URL });
const tokensByLogin = new Map();

function resetCodeLimits(email) {
  return api.delete("/dev/rate-limits", { params: { email } });
}

/** Signs in once as a test login, such as `fan`. */
async function getToken(login) {
  if (!tokensByLogin.has(login)) {
    const email = `${login}@example.com`;
    await resetCodeLimits(email);
    await api.post("/auth/code", { email });
    const { data } = await api.post("/auth/verify", { email, code: await getEmailedCode(email) });
    tokensByLogin.set(login, data.token);
  }
  return tokensByLogin.get(login);
}

async function listItems(login, path) {
  const headers = { Authorization: `Bearer ${await getToken(login)}` };
  return (await api.get(path, { headers })).data.items;
}

/** Returns the ids that replace the `:name` parameters of a scene's path. */
async function findDemoIds() {
  const [band] = await listItems("band", "/me/bands");
  const [venue] = await listItems("venue", "/me/venues");
  const gigs = (await listItems("fan", "/plans")).map((plan) => plan.gig);
  const agreements = await listItems("band", "/agreements");
  const slots = await listItems("venue", `/venues/${venue.id}/slots`);
  const claimedVenues = await listItems("claimant", "/me/venues");
  const findAgreement = (state) => agreements.find((item) => item.state === state);
  const findClaimedVenue = (status) => claimedVenues.find((item) => item.claimStatus === status);

  return {
    band: band.id,
    venue: venue.id,
    liveGig: gigs.find((gig) => gig.placeName === "Warehouse Nine").id,
    upcomingGig: gigs.findLast((gig) => gig.state === "scheduled").id,
    cancelledGig: gigs.find((gig) => gig.state === "cancelled").id,
    pastGig: gigs.find((gig) => gig.state === "done").id,
    negotiation: findAgreement("pending_signatures").applicationId,
    signedNegotiation: findAgreement("active").applicationId,
    closedNegotiation: findAgreement("cancelled").applicationId,
    agreement: findAgreement("active").id,
    slot: slots.find((slot) => slot.state === "open" && slot.applicationCount > 1).id,
    emptySlot: slots.find((slot) => slot.state === "open" && slot.applicationCount === 0).id,
    cancelledSlot: slots.find((slot) => slot.state === "withdrawn").id,
    pendingVenue: findClaimedVenue("pending").id,
    rejectedVenue: findClaimedVenue("rejected").id,
    unclaimedVenue: findClaimedVenue("unclaimed").id,
  };
}

module.exports = { findDemoIds, getToken, resetCodeLimits };
