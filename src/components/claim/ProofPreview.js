import { Image } from "expo-image";
import FileImage from "lucide-react-native/icons/file-image";
import FileText from "lucide-react-native/icons/file-text";
import FileX from "lucide-react-native/icons/file-x";
import { useMemo, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import { useOpenProofMutation } from "../../hooks/useClaims";
import { getProofSource } from "../../services/claimApi";
import DetailRow from "../ui/DetailRow";
import IconLabel from "../ui/IconLabel";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** Opens a claim's proof in the phone's viewer. A photo also shows inline, unless `isCompact`. */
export default function ProofPreview({ claim, isCompact = false }) {
  const openProof = useOpenProofMutation();
  if (!claim.proofUrl) return <IconLabel icon={FileX} label="The proof has been deleted." />;

  const isPhoto = claim.proofMediaType.startsWith("image/");
  return (
    <Touchable
      aria-label="Open proof"
      aria-busy={openProof.isPending}
      disabled={openProof.isPending}
      style={styles.frame}
      onPress={() => openProof.mutate(claim)}
    >
      {isPhoto && !isCompact && <ProofPhoto proofUrl={claim.proofUrl} />}
      <Row style={styles.caption}>
        <View style={styles.description}>
          <DetailRow
            icon={isPhoto ? FileImage : FileText}
            tone="info"
            title="Proof"
            subtitle={isPhoto ? "Photo" : "PDF document"}
          />
        </View>
        {openProof.isPending ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Text variant="label" color={colors.primary}>
            Open
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

function ProofPhoto({ proofUrl }) {
  const source = useMemo(() => getProofSource(proofUrl), [proofUrl]);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return null;
  return (
    <Image
      source={source}
      cachePolicy="none"
      contentFit="contain"
      style={styles.photo}
      onError={() => setHasFailed(true)}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderRadius: radii.nested,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  photo: { height: 200, backgroundColor: colors.border },
  caption: { paddingVertical: 8, paddingHorizontal: 12 },
  description: { flex: 1 },
});
