import { formatTrackTime } from "../../utils/numberFormats";
import Row from "../ui/Row";
import PlayButton from "./PlayButton";
import TrackSummary from "./TrackSummary";

/**
 * A band's track, which plays through the app's one player. The duration follows `subtitle`, and
 * `children` are further actions. A list of one band's tracks omits the artwork, and leads with Play.
 */
export default function TrackRow({ track, band, subtitle, hasArtwork = true, children }) {
  const playerTrack = {
    ...track,
    bandId: band.id,
    bandName: band.name,
    bandPhotoUrl: band.photoUrl,
  };
  const duration = formatTrackTime(track.durationSec);
  return (
    <Row gap={12}>
      {!hasArtwork && <PlayButton track={playerTrack} />}
      <TrackSummary
        track={playerTrack}
        hasArtwork={hasArtwork}
        subtitle={subtitle ? `${subtitle} · ${duration}` : duration}
      />
      {children}
      {hasArtwork && <PlayButton track={playerTrack} />}
    </Row>
  );
}
