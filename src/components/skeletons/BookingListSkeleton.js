import { StyleSheet, View } from "react-native";
import { radii, sizes } from "../../constants/theme";
import Card from "../ui/Card";
import Row from "../ui/Row";
import Skeleton from "./Skeleton";
import SkeletonBlock from "./SkeletonBlock";

/** Shaped like offer and application cards. */
export default function BookingListSkeleton() {
  return (
    <Skeleton style={styles.list}>
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <Row gap={12}>
            <SkeletonBlock width={56} height={66} radius={radii.nested} />
            <View style={styles.facts}>
              <SkeletonBlock height={16} />
              <SkeletonBlock width="75%" height={10} />
              <SkeletonBlock width="55%" height={10} />
            </View>
          </Row>
          <SkeletonBlock height={56} radius={radii.nested} />
          <SkeletonBlock height={sizes.control} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: 12, padding: sizes.gutter, overflow: "hidden" },
  facts: { flex: 1, gap: 10 },
});
