import { StyleSheet } from "react-native";
import { radii, sizes } from "../../constants/theme";
import Row from "../ui/Row";
import Skeleton from "./Skeleton";
import SkeletonBlock from "./SkeletonBlock";

const BADGE_COUNT = 4;

export default function RankSkeleton() {
  return (
    <Skeleton style={styles.page}>
      <SkeletonBlock height={212} radius={radii.card} />
      <SkeletonBlock width={72} />
      <Row wraps gap={10} style={styles.badges}>
        {Array.from({ length: BADGE_COUNT }, (_, index) => (
          <SkeletonBlock key={index} width="48%" height={76} radius={radii.card} />
        ))}
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: { flexShrink: 1, gap: 16, padding: sizes.gutter, overflow: "hidden" },
  badges: { justifyContent: "space-between" },
});
