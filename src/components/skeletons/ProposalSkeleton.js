import { StyleSheet } from "react-native";
import { radii, sizes } from "../../constants/theme";
import Card from "../ui/Card";
import Skeleton from "./Skeleton";
import SkeletonBlock from "./SkeletonBlock";
import SkeletonDetailRow from "./SkeletonDetailRow";

/** `children` are drawn above the proposal card. */
export default function ProposalSkeleton({ children }) {
  return (
    <Skeleton style={styles.content}>
      {children}
      <Card>
        <SkeletonBlock width="55%" />
        <SkeletonBlock width={112} height={36} radius={radii.icon} />
        <SkeletonDetailRow titleWidth="60%" />
        <SkeletonDetailRow titleWidth="45%" />
        <SkeletonBlock height={sizes.control} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: sizes.gutter },
});
