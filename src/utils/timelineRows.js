import { getPhoneDate } from "./localDates";

/** A message keeps its row id when it is acknowledged, so that its row does not remount. */
function getMessageRowId(senderId, { clientMessageId }) {
  return `message-${senderId}-${clientMessageId}`;
}

function buildEntryRow({ sequenceNumber, message, proposal, signature }, userId, latestProposal) {
  if (message) {
    const id = getMessageRowId(message.senderId, message);
    return { id, type: "message", message, isOwn: message.senderId === userId };
  }
  const id = `entry-${sequenceNumber}`;
  if (signature) return { id, type: "signature", signature };
  const type = proposal.version < latestProposal.version ? "replacedProposal" : "latestProposal";
  return { id, type, proposal };
}

function getEntryDate({ message, proposal, signature }) {
  return getPhoneDate(message?.sentAt ?? proposal?.createdAt ?? signature.signedAt);
}

/**
 * Returns the thread's rows, oldest first: the entries under a heading per day, and then the
 * unsent messages.
 *
 * @param {import("../lib/apiTypes").TimelineEntry[]} entries Newest first.
 */
export function buildTimelineRows(entries, { unsentMessages, userId, latestProposal }) {
  // The timeline can refetch before the application does, which would show two proposal cards.
  const knownEntries = entries
    .filter(({ proposal }) => !proposal || proposal.version <= latestProposal.version)
    .reverse();
  const dates = knownEntries.map(getEntryDate);
  const entryRows = knownEntries.flatMap((entry, index) => {
    const row = buildEntryRow(entry, userId, latestProposal);
    const date = dates[index];
    // The top row anchors the scroll position while an earlier page loads, so it must not be a
    // heading that the earlier page could remove.
    const startsDay = index === 0 ? entry.sequenceNumber === 1 : date !== dates[index - 1];
    return startsDay ? [{ id: `day-${row.id}`, type: "day", date }, row] : [row];
  });

  // After a lost acknowledgement, a message is in both the timeline and the outbox.
  const storedRowIds = new Set(entryRows.map(({ id }) => id));
  const unsentRows = unsentMessages
    .map((message) => ({
      id: getMessageRowId(userId, message),
      type: "message",
      message,
      isOwn: true,
    }))
    .filter(({ id }) => !storedRowIds.has(id));
  return [...entryRows, ...unsentRows];
}
