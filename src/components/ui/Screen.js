import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";

export default function Screen({ style, ...props }) {
  return <View style={[styles.screen, style]} {...props} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
