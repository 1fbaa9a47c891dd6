import { StyleSheet, View } from "react-native";
import { radii, sizes } from "../../constants/theme";
import Card from "../ui/Card";
import Row from "../ui/Row";
import Skeleton from "./Skeleton";
import SkeletonBlock from "./SkeletonBlock";

export default function CardListSkeleton({ rowCount = 5, style }) {
  return (
    <Skeleton style={[styles.list, style]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap={12}>
            <SkeletonBlock width={64} height={64} radius={radii.nested} />
            <View style={styles.lines}>
              <SkeletonBlock width="45%" height={10} />
              <SkeletonBlock width="80%" height={16} />
              <SkeletonBlock width="60%" />
            </View>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, gap: 12, padding: sizes.gutter, overflow: "hidden" },
  lines: { flex: 1, gap: 8 },
});
