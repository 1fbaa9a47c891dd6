/** Returns react-hook-form rules for a whole number from `minimum` to `maximum`, held as text. */
export function buildIntegerRules({ minimum, maximum }) {
  return {
    validate(text) {
      const isValid =
        /^\s*\d+\s*$/.test(text) && Number(text) >= minimum && Number(text) <= maximum;
      return isValid || `Enter a whole number from ${minimum} to ${maximum}.`;
    },
  };
}
