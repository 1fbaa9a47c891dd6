import { StyleSheet } from "react-native";
import { colors, fonts } from "../../constants/theme";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import InputBox from "./InputBox";

/** Looks like an input, and opens a picker. */
export default function PickerButton({ icon: Icon, label, text, placeholder, hasError, ...props }) {
  const textColor = props.disabled ? colors.textBody : colors.textStrong;
  return (
    <Touchable aria-label={label} aria-valuetext={text || placeholder} {...props}>
      <InputBox hasError={hasError} isDisabled={props.disabled}>
        <Icon size={18} color={colors.textMuted} />
        <Text
          variant="bodyLarge"
          numberOfLines={1}
          color={text ? textColor : colors.textMuted}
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
