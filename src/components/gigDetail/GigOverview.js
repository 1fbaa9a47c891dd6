import { millisecondsInMinute } from "date-fns/constants";
import { getMusicStyle } from "../../constants/musicStyles";
import { useCheckIn } from "../../hooks/useCheckIns";
import useCurrentTime from "../../hooks/useCurrentTime";
import { formatGigDay, getGigPhase } from "../../utils/gigTiming";
import ArtworkHero from "../artwork/ArtworkHero";
import CheckInStatusCard from "../checkIn/CheckInStatusCard";
import BandFollowCard from "../follow/BandFollowCard";
import MapPointPreview from "../place/MapPointPreview";
import ScreenScrollView from "../ui/ScreenScrollView";
import SectionLabel from "../ui/SectionLabel";
import GigActionFooter from "./GigActionFooter";
import GigFactsCard from "./GigFactsCard";
import GigTrackCard from "./GigTrackCard";

const PHASE_LABELS = { cancelled: "Cancelled", past: "Ended", onNow: "On now" };
const COUNTDOWN_MINUTES = 60;

function describeStart(gig, nowMs) {
  const minuteCount = Math.ceil((Date.parse(gig.startsAt) - nowMs) / millisecondsInMinute);
  return minuteCount <= COUNTDOWN_MINUTES
    ? `Starts in ${minuteCount} min`
    : formatGigDay(gig, nowMs);
}

/** The content of Gig detail. `gig` is a GigDetail, or a cached GigSummary until that loads. */
export default function GigOverview({ gig, ...scrollViewProps }) {
  const nowMs = useCurrentTime();
  const checkIn = useCheckIn(gig);
  const phase = getGigPhase(gig, nowMs);
  const isOver = phase === "cancelled" || phase === "past";
  const timing = PHASE_LABELS[phase] ?? describeStart(gig, nowMs);
  const isStatusFirst = isOver || checkIn.status.code === "noPermission";
  const statusCard = <CheckInStatusCard status={checkIn.status} />;

  return (
    <>
      <ScreenScrollView {...scrollViewProps}>
        <ArtworkHero
          seed={gig.bandId}
          styleId={gig.style}
          photoUrl={gig.bandPhotoUrl}
          isMuted={phase === "cancelled"}
          overline={`${getMusicStyle(gig.style).name} · ${timing}`}
          title={gig.bandName}
        />
        {isStatusFirst && statusCard}
        <GigFactsCard gig={gig} isUpcoming={phase === "upcoming"} />
        {gig.band && <GigTrackCard gig={gig} isOver={isOver} />}
        {!isStatusFirst && statusCard}
        {gig.band && (
          <>
            <SectionLabel>The band</SectionLabel>
            <BandFollowCard band={gig.band} />
          </>
        )}
        <SectionLabel>Where</SectionLabel>
        <MapPointPreview point={gig} />
      </ScreenScrollView>
      <GigActionFooter gig={gig} checkIn={checkIn} isOver={isOver} />
    </>
  );
}
