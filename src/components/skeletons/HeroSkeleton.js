import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, mutedPalette, radii, sizes } from "../../constants/theme";
import { useHeroTitleOffset } from "../../hooks/useHeroScroll";
import Card from "../ui/Card";
import Skeleton from "./Skeleton";
import SkeletonBlock from "./SkeletonBlock";
import SkeletonDetailRow from "./SkeletonDetailRow";

const TITLES_HEIGHT = 86;

export default function HeroSkeleton() {
  const insets = useSafeAreaInsets();
  const heroHeight = insets.top + useHeroTitleOffset() + TITLES_HEIGHT;
  return (
    <Skeleton style={styles.page}>
      <View style={[styles.hero, { height: heroHeight + radii.card }]}>
        <SkeletonBlock width="35%" height={10} />
        <SkeletonBlock width="70%" height={30} />
      </View>
      <View style={styles.cards}>
        <Card>
          {["55%", "65%", "40%"].map((width) => (
            <SkeletonDetailRow key={width} titleWidth={width} />
          ))}
        </Card>
        <Card>
          <SkeletonDetailRow titleWidth="50%" />
        </Card>
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: "hidden" },
  hero: {
    justifyContent: "flex-end",
    gap: 12,
    padding: 20,
    paddingBottom: 20 + radii.card,
    backgroundColor: mutedPalette.base,
  },
  cards: {
    gap: 12,
    marginTop: -radii.card,
    padding: sizes.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
});
