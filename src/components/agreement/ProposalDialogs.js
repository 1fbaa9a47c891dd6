import CounterSheet from "./CounterSheet";
import SignDialog from "./SignDialog";

/**
 * `request.proposal` is the proposal that the user pressed. It does not follow later proposals, so
 * the terms cannot change while the user confirms them.
 *
 * @param {{request: ?{action: "counter" | "sign", proposal: object}}} props
 */
export default function ProposalDialogs({ request, agreement, onClose }) {
  if (!request) return null;
  const ActionDialog = request.action === "sign" ? SignDialog : CounterSheet;
  return <ActionDialog agreement={agreement} proposal={request.proposal} onClose={onClose} />;
}
