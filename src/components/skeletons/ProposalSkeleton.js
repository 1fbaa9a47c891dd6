import { StyleSheet } from "react-native";
import { radii, sizes } from "../../constants/theme";
import Card from "../ui/Card";
import Row from "../ui/Row";
import Skeleton from "./Skeleton";
import SkeletonBlock from "./SkeletonBlock";

/** `children` are drawn above the proposal card. */
export default function ProposalSkeleton({ children }) {
  return (
    <Skeleton style={styles.content}>
      {children}
      <Card>
        <SkeletonBlock width="55%" />
        <SkeletonBlock width={112} height={36} radius={radii.icon} />
        {["60%", "45%"].map((width) => (
          <Row key={width} gap={12}>
            <SkeletonBlock width={40} height={40} radius={radii.icon} />
            <SkeletonBlock width={width} height={16} />
          </Row>
        ))}
        <SkeletonBlock height={sizes.control} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: sizes.gutter },
});
