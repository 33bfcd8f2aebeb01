const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Parses a typed non-negative number, or returns null when `text` is not one.
 * A comma separates thousands in "1,200" and is the decimal separator in "0,5".
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (GROUPED_NUMBER_PATTERN.test(trimmedText)) return Number(trimmedText.replaceAll(',', ''));
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}
