export const CODE_LENGTH = 6;

const WHOLE_CODE_PATTERN = /\d{3}[\s-]?\d{3}/;

/**
 * Returns the code after the field's text changed from `previousCode` to `text`. A pasted or
 * autofilled code replaces the digits before it, and typing after a complete code starts a new one.
 */
export function parseCodeInput(previousCode: string, text: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = WHOLE_CODE_PATTERN.exec(insertedText)?.[0];
  const typedText = previousCode.length === CODE_LENGTH ? insertedText : text;
  return (pastedCode ?? typedText).replace(/\D/g, "").slice(0, CODE_LENGTH);
}
