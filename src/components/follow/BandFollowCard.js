import { useNavigation } from "@react-navigation/native";
import Heart from "lucide-react-native/icons/heart";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import { useFollow } from "../../hooks/useFollows";
import { formatCount } from "../../utils/numberFormats";
import Artwork from "../artwork/Artwork";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** Links to a band's profile, beside a button that follows or unfollows the band. */
export default function BandFollowCard({ band, knownStatus }) {
  const navigation = useNavigation();
  const {
    isFollowing,
    followerCount = band.followerCount,
    toggleFollow,
  } = useFollow(band.id, knownStatus);
  return (
    <Card style={styles.card}>
      <Touchable
        role="link"
        aria-label={`${band.name}, band profile`}
        style={styles.link}
        onPress={() => navigation.push("BandProfile", { bandId: band.id })}
      >
        <Artwork seed={band.id} styleId={band.styles[0]} photoUrl={band.photoUrl} size={52} />
        <View style={styles.lines}>
          <Text variant="subheading" numberOfLines={2}>
            {band.name}
          </Text>
          <Text variant="caption">
            {band.town} · {formatCount(followerCount, "follower")}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={Heart}
        isIconSolid={isFollowing}
        label={`${isFollowing ? "Unfollow" : "Follow"} ${band.name}`}
        color={isFollowing ? colors.primary : colors.textStrong}
        style={isFollowing && styles.following}
        onPress={toggleFollow}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: 12 },
  link: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12 },
  lines: { flex: 1 },
  following: { backgroundColor: colors.tint },
});
