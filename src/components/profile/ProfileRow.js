import { StyleSheet, View } from "react-native";
import { colors, sizes } from "../../constants/theme";
import ProfileArtwork from "../artwork/ProfileArtwork";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** A pressable band or venue, with a subtitle. `children` trail the text. */
export default function ProfileRow({ profile, subtitle, style, children, ...props }) {
  return (
    <Touchable style={[styles.row, style]} {...props}>
      <ProfileArtwork profile={profile} size={40} />
      <View style={styles.text}>
        <Text variant="subheading" numberOfLines={1}>
          {profile.name}
        </Text>
        <Text variant="caption" color={colors.textBody}>
          {subtitle}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
