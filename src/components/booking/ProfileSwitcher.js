import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, sizes } from "../../constants/theme";
import useScreenSize from "../../hooks/useScreenSize";
import { describeProfile, sumUnansweredCounts } from "../../utils/bookingProfiles";
import ProfileArtwork from "../artwork/ProfileArtwork";
import CountBadge from "../ui/CountBadge";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import ProfileSwitcherSheet from "./ProfileSwitcherSheet";

/** The header's title. Its badge counts what needs an answer in the user's other profiles. */
export default function ProfileSwitcher({ profiles, activeProfile }) {
  const [isOpen, setIsOpen] = useState(false);
  const { isNarrow } = useScreenSize();
  const otherProfilesCount = sumUnansweredCounts(profiles) - activeProfile.unansweredCount;
  return (
    <>
      <Touchable
        aria-label={`${activeProfile.name}, switch or edit`}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <View>
          <ProfileArtwork profile={activeProfile} size={42} />
          <CountBadge count={otherProfilesCount} style={styles.badge} />
        </View>
        <View style={styles.shrinking}>
          <Row gap={4}>
            <Text
              variant={isNarrow ? "figure" : "heading"}
              numberOfLines={1}
              style={styles.shrinking}
            >
              {activeProfile.name}
            </Text>
            <ChevronDown size={20} color={colors.textStrong} style={styles.chevron} />
          </Row>
          <Text variant="caption" numberOfLines={1}>
            {describeProfile(activeProfile)}
          </Text>
        </View>
      </Touchable>
      {isOpen && (
        <ProfileSwitcherSheet
          profiles={profiles}
          activeProfile={activeProfile}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: 10 },
  badge: { top: -6, right: -6 },
  shrinking: { flexShrink: 1 },
  chevron: { flexShrink: 0 },
});
