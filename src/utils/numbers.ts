export type DecimalResult =
  | { kind: "blank" }
  /** `value` is the API's spelling: an optional hyphen, digits and an optional decimal point. */
  | { kind: "valid"; value: string }
  | { kind: "invalid"; message: string };

const MINUS_SIGNS = /^[\u2010-\u2015\u2212\uFE63\uFF0D]/;
const DECIMAL = /^([+-]?)\s*(\d{0,15})(?:([.,])(\d{0,15}))?$/;

/** Parses a number typed with a decimal point or comma and any minus sign. */
export function parseDecimal(text: string): DecimalResult {
  const trimmedText = text.trim().replace(MINUS_SIGNS, "-");
  if (trimmedText === "") return { kind: "blank" };

  const [, sign, whole = "", separator, fraction = ""] = DECIMAL.exec(trimmedText) ?? [];
  if (whole === "" && fraction === "") {
    return { kind: "invalid", message: "Enter a number, such as 4.5" };
  }
  const prefix = sign === "-" ? "-" : "";
  if (separator === "," && /^[1-9]\d{0,2}$/.test(whole) && fraction.length === 3) {
    const decimal = `${whole}.${fraction.replace(/0{1,2}$/, "")}`;
    return {
      kind: "invalid",
      message: `Enter ${prefix}${whole}${fraction} or ${prefix}${decimal}, without the comma`,
    };
  }
  return { kind: "valid", value: `${prefix}${Number(whole)}${fraction && `.${fraction}`}` };
}

/** Adds a minus sign to a number as it was typed, or removes the one that it has. */
export function toggleSign(text: string): string {
  const number = text.trim().replace(MINUS_SIGNS, "-");
  return number.startsWith("-") ? number.slice(1) : `-${number.replace("+", "")}`;
}

/** Formats a reading with a typographic minus sign and its unit: "−18.5 °C". */
export function formatReading(value: string | number, unit?: string): string {
  const reading = String(value).replace("-", "−");
  return unit ? `${reading} ${unit}` : reading;
}

/** Formats a score held in tenths, or a dash when there is no score. */
export function formatScore(scoreTenths: number | undefined): string {
  return scoreTenths === undefined ? "—" : (scoreTenths / 10).toFixed(1);
}

const COUNT_FORMAT = new Intl.NumberFormat("en-GB");

export function formatInteger(value: number): string {
  return COUNT_FORMAT.format(value);
}

/** Formats a count with its noun: "1 step", "1,500 sites". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "240 KB", "1.5 MB" or "2.0 GB". */
export function formatByteSize(byteCount: number): string {
  const kilobytes = byteCount / 1024;
  if (kilobytes < 1000) return `${Math.max(1, Math.round(kilobytes))} KB`;
  const megabytes = kilobytes / 1024;
  return megabytes < 1000 ? `${megabytes.toFixed(1)} MB` : `${(megabytes / 1024).toFixed(1)} GB`;
}
