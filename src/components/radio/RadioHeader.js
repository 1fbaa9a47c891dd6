import ListMusic from "lucide-react-native/icons/list-music";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes } from "../../constants/theme";
import { useCurrentUserQuery } from "../../hooks/useAccount";
import PreferredStylesSheet from "../account/PreferredStylesSheet";
import ReportButton from "../report/ReportButton";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Text from "../ui/Text";
import RadioQueueSheet from "./RadioQueueSheet";

/** With a `track`, the header says why it was chosen and opens the queue. */
export default function RadioHeader({ track }) {
  const insets = useSafeAreaInsets();
  const { data: user } = useCurrentUserQuery();
  const [isQueueOpen, setIsQueueOpen] = useState(false);
  const [isChoosingStyles, setIsChoosingStyles] = useState(false);
  return (
    <Row style={[styles.header, { paddingTop: insets.top + 16 }]}>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          Radio
        </Text>
        <Text variant="caption" color={colors.textBody}>
          {track ? (track.reason ?? "You picked this track") : "Hear who's playing near you"}
        </Text>
      </View>
      {track && (
        <ReportButton
          targetType="track"
          target={{ id: track.id, name: `${track.title} by ${track.bandName}` }}
          style={styles.button}
        />
      )}
      {track && (
        <IconButton
          icon={ListMusic}
          label="Up next"
          style={styles.button}
          onPress={() => setIsQueueOpen(true)}
        />
      )}
      {isQueueOpen && (
        <RadioQueueSheet
          onChooseStyles={user && (() => setIsChoosingStyles(true))}
          onClose={() => setIsQueueOpen(false)}
        />
      )}
      {isChoosingStyles && user && (
        <PreferredStylesSheet
          preferredStyles={user.preferredStyles}
          onClose={() => setIsChoosingStyles(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 24, paddingBottom: 12 },
  titles: { flex: 1, minHeight: sizes.touchTarget },
  button: { backgroundColor: colors.card },
});
