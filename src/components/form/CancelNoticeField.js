import { buildIntegerRules } from "../../validation/integer";
import TextField from "./TextField";

const RULES = buildIntegerRules(2, 365);

/** Holds the number of days as typed. Convert it with `Number` on submit. */
export default function CancelNoticeField(fieldProps) {
  return (
    <TextField
      name="cancelNoticeDays"
      rules={RULES}
      label="Cancellation notice"
      hint="At least 2 days. Whoever cancels later gets a mark on their profile."
      inputMode="numeric"
      suffix="days"
      {...fieldProps}
    />
  );
}
