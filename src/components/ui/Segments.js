import { StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../../constants/theme";
import Text from "./Text";
import Touchable from "./Touchable";

/** @param {{options: {value: string, label: string, count?: number}[]}} props */
export default function Segments({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.track}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    borderRadius: sizes.touchTarget / 2 + 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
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
