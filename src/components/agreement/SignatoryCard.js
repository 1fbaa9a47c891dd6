import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import { formatRecordTime } from "../../utils/dateFormats";
import ProfileArtwork from "../artwork/ProfileArtwork";
import Card from "../ui/Card";
import IconLabel from "../ui/IconLabel";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** Both parties, with the venue time at which each signed. */
export default function SignatoryCard({ agreement }) {
  const navigation = useNavigation();
  const { bandId, venueId } = agreement;
  return (
    <Card>
      <SignatoryRow
        profile={agreement.band}
        signedAtLocal={agreement.bandSignedAtLocal}
        onPress={() => navigation.navigate("BandProfile", { bandId })}
      />
      <SignatoryRow
        profile={agreement.venue}
        signedAtLocal={agreement.venueSignedAtLocal}
        onPress={() => navigation.navigate("VenueProfile", { venueId })}
      />
    </Card>
  );
}

function SignatoryRow({ profile, signedAtLocal, onPress }) {
  return (
    <Touchable disabled={profile.isHidden} onPress={onPress}>
      <Row gap={12}>
        <ProfileArtwork profile={profile} size={48} />
        <View style={styles.text}>
          <Text variant="subheading">{profile.name}</Text>
          {signedAtLocal ? (
            <IconLabel
              icon={CircleCheck}
              color={colors.primary}
              label={`Signed ${formatRecordTime(signedAtLocal)}`}
            />
          ) : (
            <IconLabel icon={CircleDashed} label="No signature" />
          )}
        </View>
        {!profile.isHidden && <ChevronRight size={18} color={colors.textMuted} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
