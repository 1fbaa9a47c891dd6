import { StyleSheet } from "react-native";
import { colors, fonts } from "../../constants/theme";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import InputBox from "./InputBox";

/** Looks like an input, and opens a picker. */
export default function PickerButton({ icon: Icon, label, text, placeholder, hasError, ...props }) {
  const isMuted = !text || props.disabled;
  return (
    <Touchable aria-label={label} aria-valuetext={text || placeholder} {...props}>
      <InputBox hasError={hasError}>
        <Icon size={18} color={colors.textMuted} />
        <Text
          variant="bodyLarge"
          color={isMuted ? colors.textMuted : colors.textStrong}
          style={styles.text}
        >
          {text || placeholder}
        </Text>
      </InputBox>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, fontFamily: fonts.semiBold },
});
