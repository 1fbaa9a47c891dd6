import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import { formatLocal } from "../../utils/dateFormats";
import Text from "./Text";

export default function DateTile({ localDateTime }) {
  return (
    <View accessible aria-label={formatLocal(localDateTime, "longDate")} style={styles.tile}>
      <Text variant="overline" color={colors.primary}>
        {formatLocal(localDateTime, "month")}
      </Text>
      <Text variant="heading">{formatLocal(localDateTime, "day")}</Text>
      <Text variant="caption" color={colors.textBody}>
        {formatLocal(localDateTime, "weekday")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 56,
    padding: 4,
    alignItems: "center",
    borderRadius: radii.nested,
    backgroundColor: colors.fill,
  },
});
