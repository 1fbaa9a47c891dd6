import { radii } from "../../constants/theme";
import Row from "../ui/Row";
import SkeletonBlock from "./SkeletonBlock";

export default function DetailRowSkeleton({ width }) {
  return (
    <Row gap={12}>
      <SkeletonBlock width={40} height={40} radius={radii.icon} />
      <SkeletonBlock width={width} height={16} />
    </Row>
  );
}
