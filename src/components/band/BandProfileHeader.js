import Heart from "lucide-react-native/icons/heart";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { formatStyleNames, getMusicStyle } from "../../constants/musicStyles";
import { useFollow } from "../../hooks/useFollows";
import { formatCount } from "../../utils/numberFormats";
import ArtworkHero from "../artwork/ArtworkHero";
import FollowButton from "../follow/FollowButton";
import TrackRow from "../player/TrackRow";
import ReliabilityMark from "../profile/ReliabilityMark";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import SectionLabel from "../ui/SectionLabel";
import Text from "../ui/Text";
import TextButton from "../ui/TextButton";

const INITIAL_TRACK_COUNT = 4;

/** Everything on a band's public profile above its coming gigs. */
export default function BandProfileHeader({ band }) {
  const { followerCount = band.followerCount } = useFollow(band.id);
  return (
    <>
      <ArtworkHero
        seed={band.id}
        styleId={band.styles[0]}
        photoUrl={band.photoUrl}
        overline={formatStyleNames(band.styles, " · ")}
        title={band.name}
      />
      <Card>
        <DetailRow icon={MapPin} title={band.town} subtitle="Home town" />
        <DetailRow
          icon={Heart}
          title={formatCount(followerCount, "follower")}
          subtitle="They hear about every new gig"
        />
        <FollowButton bandId={band.id} />
      </Card>
      {band.tracks.length > 0 && <TrackSection band={band} />}
      <SectionLabel>About</SectionLabel>
      <Card>
        {band.biography !== "" && <Text variant="bodyLarge">{band.biography}</Text>}
        <ReliabilityMark
          lateCancelCount={band.lateCancelCount}
          agreementCount={band.agreementCount}
        />
      </Card>
      <SectionLabel>Coming up</SectionLabel>
    </>
  );
}

function TrackSection({ band }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_TRACK_COUNT);
  return (
    <>
      <SectionLabel>Listen</SectionLabel>
      <Card>
        {band.tracks.slice(0, visibleCount).map((track) => (
          <TrackRow
            key={track.id}
            track={track}
            band={band}
            hasArtwork={false}
            subtitle={getMusicStyle(track.style).name}
          />
        ))}
        {band.tracks.length > visibleCount && (
          <TextButton
            label={`Show all ${band.tracks.length} tracks`}
            onPress={() => setVisibleCount(Infinity)}
          />
        )}
      </Card>
    </>
  );
}
