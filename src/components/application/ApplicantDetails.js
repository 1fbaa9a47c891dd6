import { useNavigation } from "@react-navigation/native";
import Speaker from "lucide-react-native/icons/speaker";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import TrackRow from "../player/TrackRow";
import ReliabilityMark from "../profile/ReliabilityMark";
import DetailRow from "../ui/DetailRow";
import NoteQuote from "../ui/NoteQuote";
import TextButton from "../ui/TextButton";

export default function ApplicantDetails({ application }) {
  const navigation = useNavigation();
  const { band, track, note, missingItems } = application;
  return (
    <View style={styles.panel}>
      {track && <TrackRow track={track} band={band} subtitle="Latest track" />}
      <NoteQuote note={note} />
      {missingItems.length > 0 ? (
        <DetailRow
          icon={Speaker}
          tone="warning"
          title="Missing gear"
          subtitle={missingItems.join(", ")}
        />
      ) : (
        <DetailRow icon={Speaker} title="No missing gear" subtitle="You cover their rider" />
      )}
      <ReliabilityMark
        lateCancelCount={band.lateCancelCount}
        agreementCount={band.agreementCount}
      />
      <TextButton
        label={band.isHidden ? "No longer on Earshot" : "View band profile"}
        disabled={band.isHidden}
        style={styles.link}
        onPress={() => navigation.navigate("BandProfile", { bandId: band.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 10,
    padding: 12,
    paddingBottom: 0,
    borderRadius: radii.nested,
    backgroundColor: colors.card,
  },
  link: { borderTopWidth: 1, borderTopColor: colors.border },
});
