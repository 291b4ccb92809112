const CANONICAL_TIMESTAMP = /^\d{4}-\d\d-\d\dT[\d:.]+(?:Z|[+-]\d\d:?\d\d)$/;
const LENIENT_TIMESTAMP = /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+) ?(Z|UTC|[+-]\d\d)?:?(\d\d)?$/i;

/** Accepts a decimal comma. Returns NaN for blank or non-numeric text. */
export function parseDecimal(text = ''): number {
  const value = Number(text);
  if (value) return value;
  return text.trim() ? Number(text.replace(',', '.')) : NaN;
}

/** Parses ISO 8601, else returns NaN. A time without an offset is UTC, as GPX and TCX specify. */
export function parseTimestamp(text: string): number {
  if (CANONICAL_TIMESTAMP.test(text)) return Date.parse(text);
  const match = LENIENT_TIMESTAMP.exec(text.trim());
  if (!match) return NaN;
  const [, date, time, zone = 'Z', offsetMinutes = '00'] = match;
  const offset = /\d/.test(zone) ? `${zone}:${offsetMinutes}` : 'Z';
  return Date.parse(`${date}T${time}${offset}`);
}
