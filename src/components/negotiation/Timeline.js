import { FlashList } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { sizes } from "../../constants/theme";
import { useUserId } from "../../stores/authStore";
import { useUnsentMessages } from "../../stores/outboxStore";
import { buildTimelineRows } from "../../utils/timelineRows";
import TextButton from "../ui/TextButton";
import LatestTermsBar from "./LatestTermsBar";
import TimelineRow from "./TimelineRow";

const ANCHORED_TO_BOTTOM = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
const MAX_END_DISTANCE = 120;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 20 };

export default function Timeline({ application, query, onDialogRequest }) {
  const { id, agreement, latestProposal } = application;
  const userId = useUserId();
  const unsentMessages = useUnsentMessages(id);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const isNearEnd = useRef(true);
  const [isProposalVisible, setIsProposalVisible] = useState(true);
  const entries = query.data.items;
  // FlashList scrolls to its end when `data` changes, so `rows` must change only with its content.
  const rows = useMemo(
    () => buildTimelineRows(entries, { unsentMessages, userId, latestProposal }),
    [entries, unsentMessages, userId, latestProposal],
  );

  // The list follows new rows only while it is near its end, but a new own message always shows.
  const lastUnsentMessageId = unsentMessages.at(-1)?.clientMessageId;
  useEffect(() => {
    if (lastUnsentMessageId) listRef.current.scrollToEnd({ animated: false });
  }, [lastUnsentMessageId]);

  function loadEarlierEntries() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  function trackScrollPosition({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    isNearEnd.current = endDistance < MAX_END_DISTANCE;
  }

  // The keyboard shrinks the list from below, which would hide the latest messages.
  function keepEndVisible() {
    if (isNearEnd.current) listRef.current.scrollToEnd({ animated: false });
  }

  function trackProposalVisibility({ viewableItems }) {
    setIsProposalVisible(viewableItems.some(({ item }) => item.type === "latestProposal"));
  }

  return (
    <View style={styles.timeline} onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        renderItem={({ item }) => (
          <TimelineRow row={item} agreement={agreement} onDialogRequest={onDialogRequest} />
        )}
        ListHeaderComponent={
          query.hasNextPage ? (
            <TextButton
              label={query.isFetchNextPageError ? "Couldn't load more. Try again" : "Show earlier"}
              disabled={query.isFetchingNextPage}
              style={styles.earlierButton}
              onPress={loadEarlierEntries}
            />
          ) : null
        }
        maintainVisibleContentPosition={{
          ...ANCHORED_TO_BOTTOM,
          animateAutoScrollToBottom: !isMotionReduced,
        }}
        keyboardDismissMode={Platform.select({ ios: "interactive", android: "on-drag" })}
        keyboardShouldPersistTaps="handled"
        viewabilityConfig={VIEWABILITY_CONFIG}
        contentContainerStyle={styles.content}
        onScroll={trackScrollPosition}
        onStartReached={loadEarlierEntries}
        onViewableItemsChanged={trackProposalVisibility}
      />
      {!isProposalVisible && <LatestTermsBar agreement={agreement} />}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1 },
  // Clears LatestTermsBar.
  earlierButton: { marginTop: sizes.control },
  content: { paddingHorizontal: sizes.gutter, paddingVertical: 8 },
});
