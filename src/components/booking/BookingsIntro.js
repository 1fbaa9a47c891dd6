import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useUserId } from "../../stores/authStore";
import PosterFan from "../artwork/PosterFan";
import ScreenScrollView from "../ui/ScreenScrollView";
import Text from "../ui/Text";
import TextButton from "../ui/TextButton";
import RoleIntroCard from "./RoleIntroCard";

/** Explains the service to a guest, or to a user who has no band or venue to show. */
export default function BookingsIntro({ roles = [], hiddenProfiles = [] }) {
  const navigation = useNavigation();
  const isGuest = useUserId() === null;
  const isVenueOnly = roles.includes("venue") && !roles.includes("band");

  return (
    <ScreenScrollView>
      <PosterFan />
      <View style={styles.headline}>
        <Text role="heading" variant="title" style={styles.centered}>
          {"Book each other.\nKeep the whole fee."}
        </Text>
        <Text style={styles.centered}>
          Earshot is free for bands and venues, and takes no commission.
        </Text>
      </View>
      {(isVenueOnly ? ["venue", "band"] : ["band", "venue"]).map((kind) => (
        <RoleIntroCard
          key={kind}
          kind={kind}
          roles={roles}
          hasHiddenProfile={hiddenProfiles.some((profile) => profile.kind === kind)}
        />
      ))}
      {isGuest && (
        <TextButton
          label="Already on Earshot? Sign in"
          onPress={() => navigation.navigate("SignIn")}
        />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: "center", gap: 8, marginBottom: 8 },
  centered: { maxWidth: 300, textAlign: "center" },
});
