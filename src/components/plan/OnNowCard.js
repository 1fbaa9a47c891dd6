import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { colors, radii, stylePalettes } from "../../constants/theme";
import { useCheckIn } from "../../hooks/useCheckIns";
import useScreenSize from "../../hooks/useScreenSize";
import { useDistanceKm } from "../../hooks/useUserPosition";
import { formatDistance } from "../../utils/numberFormats";
import Artwork from "../artwork/Artwork";
import ArtworkScrim from "../artwork/ArtworkScrim";
import CheckInButton from "../checkIn/CheckInButton";
import CheckInStatusCard from "../checkIn/CheckInStatusCard";
import Row from "../ui/Row";
import StatusPill from "../ui/StatusPill";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const TEXT_TOP = 112;

/** The poster of a planned gig that is on now, with its check-in. */
export default function OnNowCard({ gig }) {
  const navigation = useNavigation();
  const checkIn = useCheckIn(gig);
  const distanceKm = useDistanceKm(gig);
  const { isNarrow } = useScreenSize();

  return (
    <>
      <View style={styles.card}>
        <Touchable
          aria-label={`${gig.bandName} at ${gig.placeName}, on now`}
          style={StyleSheet.absoluteFill}
          onPress={() => navigation.navigate("GigDetail", { gigId: gig.id })}
        >
          <Artwork
            seed={gig.bandId}
            styleId={gig.style}
            photoUrl={gig.bandPhotoUrl}
            style={StyleSheet.absoluteFill}
          />
          <ArtworkScrim
            posterColor={stylePalettes[gig.style].deep}
            isOverPhoto={Boolean(gig.bandPhotoUrl)}
            textTop={TEXT_TOP}
          />
          <StatusPill label="On now" tone="success" style={styles.pill} />
        </Touchable>
        <Row wraps gap={12} style={styles.footer}>
          <View style={styles.titles}>
            <Text variant="heading" color={colors.textInverse} numberOfLines={2}>
              {gig.bandName}
            </Text>
            <Text color={colors.textInverse} numberOfLines={2}>
              {gig.placeName}
              {distanceKm !== null && !isNarrow && ` · ${formatDistance(distanceKm)}`}
            </Text>
          </View>
          <CheckInButton checkIn={checkIn} variant="secondary" icon={null} />
        </Row>
      </View>
      {checkIn.status.reason && <CheckInStatusCard status={checkIn.status} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden", padding: 16, paddingTop: TEXT_TOP, borderRadius: radii.card },
  pill: { position: "absolute", top: 12, right: 16 },
  // Touches on the text reach the poster behind it.
  footer: { pointerEvents: "box-none", alignItems: "flex-end" },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 140, pointerEvents: "none" },
});
