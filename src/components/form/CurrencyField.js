import Check from "lucide-react-native/icons/check";
import Coins from "lucide-react-native/icons/coins";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../../constants/theme";
import { getCurrencyName, searchCurrencies } from "../../utils/currencies";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import FieldFrame from "./FieldFrame";
import Input from "./Input";
import PickerButton from "./PickerButton";

/** Holds an ISO 4217 code. */
export default function CurrencyField({
  control,
  name,
  label = "Currency",
  hint,
  disabled,
  style,
}) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function selectCurrency(code) {
    field.onChange(code);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} style={style}>
      <PickerButton
        icon={Coins}
        label={label}
        text={field.value}
        hasError={fieldState.invalid}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CurrencySheet
          selectedCode={field.value}
          onSelect={selectCurrency}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

function CurrencySheet({ selectedCode, onSelect, onClose }) {
  const [searchText, setSearchText] = useState("");
  const codes = searchCurrencies(searchText, selectedCode);
  return (
    <Sheet title="Choose a currency" isFullHeight onClose={onClose}>
      <Input
        icon={Search}
        aria-label="Search currencies"
        placeholder="Name or code"
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      {codes.length === 0 && <Text>No currency matches that. Try its code, such as EUR.</Text>}
      <View role="radiogroup">
        {codes.map((code) => (
          <Touchable
            key={code}
            role="radio"
            aria-label={getCurrencyName(code)}
            aria-checked={code === selectedCode}
            style={[styles.option, code === selectedCode && styles.selectedOption]}
            onPress={() => onSelect(code)}
          >
            <Text variant="figure" style={styles.code}>
              {code}
            </Text>
            <Text style={styles.name}>{getCurrencyName(code)}</Text>
            {code === selectedCode && <Check size={18} color={colors.primary} />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: radii.nested,
  },
  selectedOption: { backgroundColor: colors.tint },
  code: { minWidth: 48 },
  name: { flex: 1 },
});
