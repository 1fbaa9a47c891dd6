import { StyleSheet } from "react-native";
import { radii, sizes } from "../../constants/theme";
import Card from "../ui/Card";
import Skeleton from "./Skeleton";
import SkeletonBlock from "./SkeletonBlock";
import SkeletonDetailRow from "./SkeletonDetailRow";

export default function ComparisonSkeleton({ hasSlotCard = false }) {
  return (
    <Skeleton style={styles.page}>
      {hasSlotCard && <SkeletonBlock height={92} radius={radii.card} />}
      <Card style={styles.table}>
        <SkeletonBlock height={10} />
        {["55%", "70%", "45%", "60%"].map((width) => (
          <SkeletonDetailRow key={width} titleWidth={width} />
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: { gap: 12, padding: sizes.gutter },
  table: { gap: 24 },
});
