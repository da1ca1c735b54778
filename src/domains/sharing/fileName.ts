/** File systems allow 255 bytes in a name, and a letter takes up to 3 per UTF-16 code unit. */
const MAX_PART_LENGTH = 36;

/** Returns "chiller-checks-köln-süd-2027-01-09.pdf": letters and digits only, so never a path. */
export function buildFileName(parts: string[], extension: string): string {
  const words = parts.flatMap(
    (part) =>
      part
        .toLowerCase()
        .slice(0, MAX_PART_LENGTH)
        .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
  return `${words.join("-")}.${extension}`;
}
