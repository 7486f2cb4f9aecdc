const UNITS =
  'km/h|mph|km|mi|ft|m|kg|lb|g|kcal|bpm|s|min|h|AM|PM|(?:acre|second|minute|hour|day|week)s?';
/** A signal age, "updated 12 s ago", counts as one quantity. */
const QUANTITY_PATTERN = new RegExp(
  `(^|[\\s(])((?:updated )?\\d[\\d.,:]* (?:${UNITS})(?: ago)?)\\b`,
  'g',
);

/** Splits `text` around each number with its unit. Those are the parts with an odd index. */
export function splitQuantities(text: string): string[] {
  const parts: string[] = [];
  let endIndex = 0;
  for (const match of text.matchAll(QUANTITY_PATTERN)) {
    const [matchedText, prefix, quantity] = match;
    parts.push(text.slice(endIndex, match.index) + prefix, quantity);
    endIndex = match.index + matchedText.length;
  }
  return [...parts, text.slice(endIndex)];
}
