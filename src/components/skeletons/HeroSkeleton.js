import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { mutedPalette, radii, sizes } from "../../constants/theme";
import Skeleton from "./Skeleton";
import SkeletonBlock from "./SkeletonBlock";

export default function HeroSkeleton() {
  const insets = useSafeAreaInsets();
  return (
    <Skeleton style={styles.page}>
      <View style={[styles.hero, { height: insets.top + 262 }]}>
        <SkeletonBlock width="35%" height={10} />
        <SkeletonBlock width="70%" height={30} />
      </View>
      <View style={styles.cards}>
        <SkeletonBlock height={188} radius={radii.card} />
        <SkeletonBlock height={76} radius={radii.card} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: "hidden" },
  hero: { justifyContent: "flex-end", gap: 12, padding: 20, backgroundColor: mutedPalette.base },
  cards: { gap: 12, padding: sizes.gutter },
});
