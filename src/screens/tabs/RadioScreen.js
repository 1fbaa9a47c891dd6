import { LinearGradient } from "expo-linear-gradient";
import Radio from "lucide-react-native/icons/radio";
import { StyleSheet } from "react-native";
import AccountGate from "../../components/account/AccountGate";
import RecordIllustration from "../../components/artwork/RecordIllustration";
import CompactPlayerBar from "../../components/player/CompactPlayerBar";
import NowPlaying from "../../components/radio/NowPlaying";
import RadioHeader from "../../components/radio/RadioHeader";
import NowPlayingSkeleton from "../../components/skeletons/NowPlayingSkeleton";
import ConnectivityBanner from "../../components/ui/ConnectivityBanner";
import EmptyResultView from "../../components/ui/EmptyResultView";
import QueryView from "../../components/ui/QueryView";
import Screen from "../../components/ui/Screen";
import { colors, stylePalettes } from "../../constants/theme";
import { useRadioQueueQuery } from "../../hooks/useRadio";
import { useUserId } from "../../stores/authStore";
import { useCurrentTrack } from "../../stores/playerStore";

export default function RadioScreen() {
  const isGuest = useUserId() === null;
  const track = useCurrentTrack();
  const tint = track ? stylePalettes[track.style].tint : colors.tint;
  return (
    <Screen>
      <LinearGradient
        colors={[tint, colors.page]}
        locations={[0.1, 0.65]}
        style={StyleSheet.absoluteFill}
      />
      <RadioHeader track={isGuest ? null : track} />
      <AccountGate
        illustration={<RecordIllustration />}
        title="Hear your next favourite"
        message="Sign in for a radio that learns what you like and shows where to hear it live."
      >
        <RadioContent track={track} />
      </AccountGate>
      {isGuest && <CompactPlayerBar />}
    </Screen>
  );
}

function RadioContent({ track }) {
  const query = useRadioQueueQuery();
  if (track) {
    return (
      <>
        <ConnectivityBanner style={styles.banner} />
        <NowPlaying track={track} />
      </>
    );
  }

  function renderQueue({ tracks }) {
    // The player cues the first track after this render.
    if (tracks.length > 0) return <NowPlayingSkeleton />;
    return (
      <EmptyResultView
        icon={Radio}
        title="No tracks yet"
        message="The radio starts as soon as the first band shares its music."
        action={{ label: "Check again", isBusy: query.isFetching, onPress: () => query.refetch() }}
      />
    );
  }

  return (
    <QueryView query={query} skeleton={<NowPlayingSkeleton />}>
      {renderQueue}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: 12 },
});
