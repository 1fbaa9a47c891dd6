import { StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import Card from "../ui/Card";
import Skeleton from "./Skeleton";
import SkeletonBlock from "./SkeletonBlock";
import SkeletonDetailRow from "./SkeletonDetailRow";

export default function FormSkeleton() {
  return (
    <Skeleton style={styles.form}>
      {[0, 1].map((index) => (
        <Card key={index}>
          <SkeletonDetailRow titleWidth="45%" />
          <SkeletonBlock width="25%" height={10} />
          <SkeletonBlock height={sizes.control} />
          <SkeletonBlock width="35%" height={10} />
          <SkeletonBlock height={sizes.control} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, gap: 16, padding: sizes.gutter, overflow: "hidden" },
});
