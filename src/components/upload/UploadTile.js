import { Image } from "expo-image";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import IconButton from "../ui/IconButton";
import IconSquare from "../ui/IconSquare";
import Text from "../ui/Text";
import TextButton from "../ui/TextButton";
import Touchable from "../ui/Touchable";

const PREVIEW_SIZE = 64;

/**
 * A dashed zone with no `file`, a progress bar while `progress` is a fraction, and otherwise a
 * preview. `onPress` picks the first file and its replacements.
 */
export default function UploadTile({
  icon,
  title,
  hint,
  file,
  progress = null,
  hasError = false,
  onPress,
  onCancel,
  onRemove,
}) {
  const tileStyle = [styles.tile, hasError && styles.invalidTile];

  if (progress !== null) {
    return (
      <View style={tileStyle}>
        <FilePreview icon={icon} file={file} />
        <UploadProgress percent={Math.round(progress * 100)} />
        {onCancel && <IconButton icon={X} label="Cancel upload" onPress={onCancel} />}
      </View>
    );
  }
  if (file) {
    return (
      <View style={tileStyle}>
        <FilePreview icon={icon} file={file} />
        <View style={styles.content}>
          <Text variant="label" numberOfLines={2}>
            {file.name}
          </Text>
          <TextButton label="Replace" style={styles.replaceButton} onPress={onPress} />
        </View>
        {onRemove && <IconButton icon={Trash} label={`Remove ${file.name}`} onPress={onRemove} />}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={hint}
      style={[styles.tile, styles.emptyTile, hasError && styles.invalidTile]}
      onPress={onPress}
    >
      <FilePreview icon={icon} />
      <View style={styles.content}>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption">{hint}</Text>
      </View>
    </Touchable>
  );
}

function FilePreview({ icon, file }) {
  if (file?.uri && file.mimeType?.startsWith("image/")) {
    return <Image source={{ uri: file.uri }} contentFit="cover" style={styles.image} />;
  }
  return <IconSquare icon={icon} size={PREVIEW_SIZE} />;
}

function UploadProgress({ percent }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Upload"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.content}
    >
      <Text variant="label">{percent < 100 ? `Uploading ${percent}%` : "Finishing up"}</Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  emptyTile: { borderStyle: "dashed", borderColor: colors.inputBorder },
  invalidTile: { borderColor: colors.danger },
  image: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: radii.icon,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  content: { flex: 1, minWidth: 0, gap: 2 },
  replaceButton: { alignSelf: "flex-start", marginVertical: -10 },
  track: { marginTop: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
});
