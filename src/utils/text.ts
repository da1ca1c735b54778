/** Returns `text` trimmed, in lower case and without accents. */
export function normaliseSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .trim();
}

/** Returns "Harbour Street · Alex Morgan", leaving out the empty `details`. */
export function joinDetails(details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}

/** Returns `text` with no-break spaces, so that a line wraps before or after it. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, "\u00A0");
}
