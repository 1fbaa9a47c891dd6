import { createAccount } from "./realAccounts";
import { SAMPLE_PDF } from "./sampleFiles";

/** Uses SQL, because the `grant-moderator` command would start a Python process for each test. */
export async function createModerator(server) {
  const account = await createAccount(server, "Imani Cole");
  await server.executeSql("UPDATE users SET roles = roles || '{moderator}' WHERE id = $1", [
    account.user.id,
  ]);
  return account;
}

/** Creates an unverified venue in Austin for `account`, a result of `createAccount`. */
export function createVenue(account, overrides) {
  return account.api.post("/venues", {
    name: "The Copper Heron",
    address: "410 Alder St",
    lat: 30.2672,
    lng: -97.7431,
    capacity: 180,
    currency: "USD",
    gear: [],
    ...overrides,
  });
}

export function submitClaim(account, venue) {
  const form = new FormData();
  form.append("proof", new Blob([SAMPLE_PDF.content]), SAMPLE_PDF.name);
  return account.api.post(`/venues/${venue.id}/claims`, form);
}

export async function createVerifiedVenue(server, account, overrides) {
  const venue = await createVenue(account, overrides);
  const claim = await submitClaim(account, venue);
  const moderator = await createModerator(server);
  await moderator.api.post(`/moderation/claims/${claim.id}/approve`);
  return account.api.get(`/me/venues/${venue.id}`);
}
