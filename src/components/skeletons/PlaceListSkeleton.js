import { StyleSheet } from "react-native";
import Skeleton from "./Skeleton";
import SkeletonDetailRow from "./SkeletonDetailRow";

export default function PlaceListSkeleton() {
  return (
    <Skeleton style={styles.list}>
      <SkeletonDetailRow titleWidth="60%" />
      <SkeletonDetailRow titleWidth="45%" />
      <SkeletonDetailRow titleWidth="55%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: 20 },
});
