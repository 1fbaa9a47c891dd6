import { formatTrackTime } from "../../utils/numberFormats";
import Row from "../ui/Row";
import PlayButton from "./PlayButton";
import TrackSummary from "./TrackSummary";

/**
 * A band's track, which plays through the app's one player. The duration follows `subtitle`, and
 * `children` are further actions.
 */
export default function TrackRow({ track, band, subtitle, children }) {
  const playerTrack = {
    ...track,
    bandId: band.id,
    bandName: band.name,
    bandPhotoUrl: band.photoUrl,
  };
  const duration = formatTrackTime(track.durationSec);
  return (
    <Row>
      <TrackSummary
        track={playerTrack}
        subtitle={subtitle ? `${subtitle} · ${duration}` : duration}
      />
      {children}
      <PlayButton track={playerTrack} />
    </Row>
  );
}
