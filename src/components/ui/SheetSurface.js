import BottomSheet from "@gorhom/bottom-sheet";
import { StyleSheet, View } from "react-native";
import { colors, radii, shadows } from "../../constants/theme";

/**
 * A BottomSheet in the app's style. It replaces the library's background and handle, which a screen
 * reader announces as two sliders that do nothing.
 */
export default function SheetSurface(props) {
  return (
    <BottomSheet
      accessible={false}
      backgroundComponent={Background}
      handleComponent={Handle}
      {...props}
    />
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: "center",
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
});
