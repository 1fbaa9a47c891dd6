import { parseFee } from "../../validation/fee";
import TextField from "./TextField";

const RULES = {
  validate: (text) => parseFee(text) !== null || "Enter an amount, such as 350 or 275.50.",
};

/** Holds the fee as typed. Convert it with `parseFee` on submit. */
export default function FeeField({ currency, ...fieldProps }) {
  return <TextField inputMode="decimal" suffix={currency} rules={RULES} {...fieldProps} />;
}
