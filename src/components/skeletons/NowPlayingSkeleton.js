import { StyleSheet, View } from "react-native";
import { radii } from "../../constants/theme";
import Skeleton from "./Skeleton";
import SkeletonBlock from "./SkeletonBlock";

export default function NowPlayingSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.artwork}>
        <SkeletonBlock height="100%" radius={radii.card} />
      </View>
      <SkeletonBlock width="60%" height={24} />
      <SkeletonBlock width="40%" height={14} />
      <SkeletonBlock height={4} />
      <View style={styles.controls}>
        <SkeletonBlock width={68} height={68} />
      </View>
      <SkeletonBlock height={70} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: 16, paddingHorizontal: 24, paddingTop: 4, paddingBottom: 28 },
  artwork: { flex: 1 },
  controls: { alignItems: "center", marginTop: 18 },
});
