import { formatCount } from "../../utils/numberFormats";
import StatusPill from "../ui/StatusPill";

/** The short form of a band's or venue's reliability mark. It renders nothing for a clean record. */
export default function LateCancelPill({ profile }) {
  if (profile.lateCancelCount === 0) return null;
  return <StatusPill tone="warning" label={formatCount(profile.lateCancelCount, "late cancel")} />;
}
