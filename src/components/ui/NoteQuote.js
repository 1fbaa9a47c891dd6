import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import Text from "./Text";

/** A note that a band or venue wrote. It renders nothing for an empty note. */
export default function NoteQuote({ note, numberOfLines }) {
  if (!note) return null;
  return (
    <View style={styles.quote}>
      <Text numberOfLines={numberOfLines}>{note}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { paddingLeft: 12, borderLeftWidth: 3, borderLeftColor: colors.mint },
});
