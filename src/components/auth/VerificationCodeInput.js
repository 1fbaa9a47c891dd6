import { StyleSheet, TextInput, View } from "react-native";
import { radii } from "../../constants/theme";
import normalizeDigits from "../../utils/normalizeDigits";
import InputBox from "../form/InputBox";
import Row from "../ui/Row";
import Text from "../ui/Text";

export const CODE_LENGTH = 6;

/** One input drawn as six cells, so that paste and autofill deliver the whole code at once. */
export default function VerificationCodeInput({ value, hasError, onChange }) {
  function handleChangeText(text) {
    // maxLength would truncate a pasted `042 917` before its space is removed.
    const code = normalizeDigits(text).replace(/\D/g, "").slice(0, CODE_LENGTH);
    if (code !== value) onChange(code);
  }

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <InputBox
            key={index}
            isFocused={index === value.length}
            hasError={hasError}
            style={styles.cell}
          >
            <Text variant="title">{value[index]}</Text>
          </InputBox>
        ))}
      </Row>
      <TextInput
        aria-label="6-digit code"
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        style={styles.input}
        onChangeText={handleChangeText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 60,
    paddingHorizontal: 0,
    justifyContent: "center",
    borderRadius: radii.nested,
  },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: {
    position: "absolute",
    inset: 0,
    opacity: 0.02,
    color: "transparent",
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
