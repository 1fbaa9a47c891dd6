import { StyleSheet } from "react-native";
import { radii } from "../../constants/theme";
import Skeleton from "./Skeleton";
import SkeletonBlock from "./SkeletonBlock";

export default function TileGridSkeleton() {
  return (
    <Skeleton style={styles.grid}>
      {Array.from({ length: 9 }, (_, index) => (
        <SkeletonBlock key={index} width="31.5%" height={88} radius={radii.nested} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", rowGap: 8 },
});
