import { radii } from "../../constants/theme";
import Row from "../ui/Row";
import SkeletonBlock from "./SkeletonBlock";

export default function SkeletonDetailRow({ titleWidth }) {
  return (
    <Row gap={12}>
      <SkeletonBlock width={40} height={40} radius={radii.icon} />
      <SkeletonBlock width={titleWidth} height={16} />
    </Row>
  );
}
