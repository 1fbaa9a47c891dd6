import { create } from "axios";
import { resolveApiUrl } from "../../src/lib/apiClient";

// A separate client, because a server without /dev routes must not put the app in offline mode.
const client = create({ timeout: 5000 });

/** Returns `{email, code}` of the latest sign-in email, or null. `email` narrows the search. */
export async function getLatestCode(email) {
  const { data: sentEmails } = await client.get(resolveApiUrl("/dev/emails"));
  const codes = sentEmails
    .map(({ recipient, subject }) => ({ email: recipient, code: subject.match(/^\d{6}\b/)?.[0] }))
    .filter((item) => item.code && (!email || item.email === email));
  return codes.at(-1) ?? null;
}

export function resetRateLimits(email) {
  return client.delete(resolveApiUrl("/dev/rate-limits"), { params: { email } });
}
