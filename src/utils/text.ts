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
