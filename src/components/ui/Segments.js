import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { colors, radii, sizes } from "../../constants/theme";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * Where large text makes the segments wider than the track, they scroll to show the active one.
 *
 * @param {{options: {value: string, label: string, count?: number}[]}} props
 */
export default function Segments({ options, value, onChange }) {
  const trackRef = useRef(null);
  const [contentWidth, setContentWidth] = useState(0);
  const scrollOffset = value === options.at(-1).value ? contentWidth : 0;
  useEffect(() => {
    trackRef.current.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={trackRef}
      role="tablist"
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={styles.segments}
      onContentSizeChange={(width) => setContentWidth(width)}
    >
      {options.map((option) => {
        const isActive = option.value === value;
        const label = option.count ? `${option.label} ${option.count}` : option.label;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            style={[styles.segment, isActive && styles.activeSegment]}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="overline"
              maxFontSizeMultiplier={1.15}
              style={[styles.label, isActive && styles.activeLabel]}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: sizes.touchTarget / 2 + 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segments: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 6,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  activeSegment: { backgroundColor: colors.primary },
  label: { letterSpacing: 0.7 },
  activeLabel: { color: colors.textInverse },
});
