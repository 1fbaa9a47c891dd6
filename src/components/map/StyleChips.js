import { ScrollView, StyleSheet } from "react-native";
import { MUSIC_STYLES } from "../../constants/musicStyles";
import { sizes } from "../../constants/theme";
import { updateFilters } from "../../stores/mapStore";
import Chip from "../ui/Chip";

/** The style filter of a `useGigSearch`, with the most frequent style first. */
export default function StyleChips({ search, isFloating }) {
  const { styleIds } = search.filters;
  const getCount = (style) => search.data?.styleCounts[style.id] ?? 0;
  const orderedStyles = [...MUSIC_STYLES].sort(
    (first, second) => getCount(second) - getCount(first),
  );

  function toggleStyle(styleId) {
    const otherIds = styleIds.filter((id) => id !== styleId);
    updateFilters({
      styleIds: styleIds.includes(styleId) ? otherIds : [...otherIds, styleId].sort(),
    });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.chips, isFloating && styles.shadowSpace]}
    >
      {orderedStyles.map((style) => (
        <Chip
          key={style.id}
          label={style.name}
          count={search.data && getCount(style)}
          icon={style.icon}
          color={style.palette.base}
          isSelected={styleIds.includes(style.id)}
          isFloating={isFloating}
          onPress={() => toggleStyle(style.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: sizes.gutter, paddingVertical: 6 },
  shadowSpace: { paddingBottom: 16 },
});
