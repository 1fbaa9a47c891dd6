import { StyleSheet, View } from "react-native";
import { radii } from "../../constants/theme";
import ProposalSkeleton from "./ProposalSkeleton";
import SkeletonBlock from "./SkeletonBlock";

export default function ThreadSkeleton() {
  return (
    <ProposalSkeleton>
      <SkeletonBlock width="70%" height={60} radius={radii.nested} />
      <View style={styles.ownMessage}>
        <SkeletonBlock width="55%" height={44} radius={radii.nested} />
      </View>
    </ProposalSkeleton>
  );
}

const styles = StyleSheet.create({
  ownMessage: { alignItems: "flex-end" },
});
