import { randomUUID } from "node:crypto";
import { on, once } from "node:events";
import NodeWebSocket from "ws";
import { createAccount } from "./realAccounts";
import { createBand } from "./realBands";
import { applyForSlot, publishSlot } from "./realSlots";
import { createVerifiedVenue } from "./realVenues";

/** Opens a negotiation between a new band and a new venue, each with its own account. */
export async function createNegotiation(server, slotOverrides) {
  const bandAccount = await createAccount(server);
  const venueAccount = await createAccount(server);
  const band = await createBand(bandAccount);
  const venue = await createVerifiedVenue(server, venueAccount);
  const slot = await publishSlot(venueAccount, venue, slotOverrides);
  const { id } = await applyForSlot(bandAccount, band, slot);
  const application = await venueAccount.api.post(`/applications/${id}/negotiate`);
  return { bandAccount, venueAccount, slot, application };
}

/** Signs the latest proposal as `account`, and returns the agreement. */
export async function signAgreement(account, application) {
  const { agreement, latestProposal } = await account.api.get(`/applications/${application.id}`);
  return account.api.post(`/agreements/${agreement.id}/sign`, { proposalId: latestProposal.id });
}

export async function createSignedAgreement(server, slotOverrides) {
  const negotiation = await createNegotiation(server, slotOverrides);
  await signAgreement(negotiation.venueAccount, negotiation.application);
  const agreement = await signAgreement(negotiation.bandAccount, negotiation.application);
  return { ...negotiation, agreement };
}

/** Sends a message over a socket of its own, and resolves once the server has stored it. */
export async function sendMessage(server, account, application, body) {
  const socket = new NodeWebSocket(`${server.url}/ws`);
  const sendFrame = (frame) => socket.send(JSON.stringify(frame));
  const clientMessageId = randomUUID();
  await once(socket, "open");
  sendFrame({ type: "auth", token: account.token });
  sendFrame({ type: "message.send", applicationId: application.id, clientMessageId, body });
  for await (const [data] of on(socket, "message")) {
    const frame = JSON.parse(data);
    if (frame.type === "error") throw new Error(`message.send failed with code=${frame.code}`);
    if (frame.message?.clientMessageId === clientMessageId) break;
  }
  socket.close();
}

export async function listMessageBodies(account, application) {
  const { items } = await account.api.get(`/applications/${application.id}/messages`);
  return items.map(({ body }) => body);
}
