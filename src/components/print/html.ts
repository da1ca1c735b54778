/** Markup that is safe to insert into a document. */
export interface Html {
  readonly markup: string;
}

/** Strings are text, and are escaped. `false` and `undefined` produce nothing. */
export type HtmlContent = Html | string | number | false | undefined | HtmlContent[];

/** Tags a template literal as markup, and escapes the values interpolated into it. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index])).join("") };
}

function toMarkup(content: HtmlContent): string {
  if (content === false || content === undefined) return "";
  if (Array.isArray(content)) return content.map(toMarkup).join("");
  if (typeof content === "object") return content.markup;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
