import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../../constants/theme";
import Text from "./Text";
import Touchable from "./Touchable";

/** @param {{options: {value: string, label: string, count?: number}[]}} props */
export default function Segments({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.track}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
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
              <Text variant="overline" style={[styles.label, isActive && styles.activeLabel]}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    overflow: "hidden",
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 7,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  activeSegment: { backgroundColor: colors.primary },
  label: { letterSpacing: 0.7 },
  activeLabel: { color: colors.textInverse },
});
