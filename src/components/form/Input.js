import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { colors, fonts } from "../../constants/theme";
import Text from "../ui/Text";
import InputBox from "./InputBox";

/** A text input with no form binding, such as a search box. Forms use TextField. */
export default function Input({ icon: Icon, suffix, hasError, onBlur, style, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <InputBox
      isFocused={isFocused}
      hasError={hasError}
      isDisabled={inputProps.readOnly}
      style={style}
    >
      {Icon && <Icon size={18} color={colors.textMuted} />}
      <TextInput
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          inputProps.readOnly && styles.readOnly,
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...inputProps}
      />
      {Boolean(suffix) && <Text>{suffix}</Text>}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: fonts.semiBold,
    fontSize: 16,
    color: colors.textStrong,
  },
  readOnly: { color: colors.textBody },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: "top" },
});
