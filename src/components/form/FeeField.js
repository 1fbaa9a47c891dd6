import { parseCurrency, parseFee } from "../../validation/fee";
import TextField from "./TextField";

function validateFee(text, currency) {
  if (parseFee(text) === null) return "Enter an amount, such as 350 or 275.50.";
  return (parseCurrency(text) ?? currency) === currency || `Enter the amount in ${currency}.`;
}

/**
 * Holds the fee as typed. Convert it with `parseFee` on submit. Omit `currency` if the form has a
 * `currency` field.
 */
export default function FeeField({ currency, ...fieldProps }) {
  const rules = { validate: (text, values) => validateFee(text, currency ?? values.currency) };
  return (
    <TextField
      inputMode="decimal"
      placeholder="e.g. 350"
      suffix={currency}
      rules={rules}
      {...fieldProps}
    />
  );
}
