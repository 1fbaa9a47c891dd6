import { CANCEL_NOTICE_DAYS_RANGE } from "../../constants/apiLimits";
import { buildIntegerRules } from "../../validation/integer";
import TextField from "./TextField";

const RULES = buildIntegerRules(CANCEL_NOTICE_DAYS_RANGE);

/** Holds the number of days as typed. Convert it with `Number` on submit. */
export default function CancelNoticeField(fieldProps) {
  return (
    <TextField
      name="cancelNoticeDays"
      rules={RULES}
      label="Cancellation notice"
      hint={`At least ${CANCEL_NOTICE_DAYS_RANGE.minimum} days. Whoever cancels later gets a mark on their profile.`}
      inputMode="numeric"
      suffix="days"
      {...fieldProps}
    />
  );
}
