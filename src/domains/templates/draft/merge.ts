// A three-way merge of two editors' drafts against the content that both started from.
import { createSection, type DraftContent, type DraftStep } from "./content";
import { findSectionEntry, findStepEntry } from "./outline";

export interface MergeInput<Value> {
  base: Value;
  local: Value;
  remote: Value;
}

/**
 * Returns content with both editors' changes. Where both changed one field or one list's order,
 * `local` wins. A step or section that one changed and the other deleted is kept.
 */
export function mergeContent(contents: MergeInput<DraftContent>): DraftContent {
  const sectionIds = mergeOrder(mapInput(contents, (content) => listIds(content.sections)));
  const sections = sectionIds.flatMap((sectionId) => {
    const input = mapInput(contents, (content) => findSectionEntry(content, sectionId)?.section);
    const section = mergeItem(input);
    if (!section) return [];
    const stepIds = mergeOrder(mapInput(input, (candidate) => listIds(candidate?.steps ?? [])));
    return [
      { ...section, steps: stepIds.flatMap((id) => mergeStep(contents, id, sectionId) ?? []) },
    ];
  });
  return {
    ...mergeFields(contents.base, contents.local, contents.remote),
    sections: sections.length > 0 ? sections : [createSection()],
  };
}

/** Returns the merged step, unless it is deleted or ends up outside section `sectionId`. */
function mergeStep(
  contents: MergeInput<DraftContent>,
  stepId: string,
  sectionId: string
): DraftStep | undefined {
  const result = mergeItem(
    mapInput(contents, (content) => {
      const entry = findStepEntry(content, stepId);
      return entry && { ...entry.step, parentId: entry.position.sectionId };
    })
  );
  if (!result) return undefined;
  const { parentId, ...step } = result;
  return parentId === sectionId ? step : undefined;
}

function mergeItem<Item extends object>({
  base,
  local,
  remote,
}: MergeInput<Item | undefined>): Item | undefined {
  if (local && remote) return mergeFields(base, local, remote);
  const remainingItem = local ?? remote;
  return isEqual(remainingItem, base) ? undefined : remainingItem;
}

function mergeFields<Item extends object>(base: Item | undefined, local: Item, remote: Item): Item {
  const result = { ...remote };
  for (const key of Object.keys({ ...base, ...local }) as (keyof Item)[]) {
    if (!isEqual(base?.[key], local[key])) result[key] = local[key];
  }
  return result;
}

/** Returns the IDs of both lists, in the order of the editor who reordered them. */
function mergeOrder({ base, local, remote }: MergeInput<string[]>): string[] {
  const isLocalReordered = !isEqual(intersectIds(local, base), intersectIds(base, local));
  const [primaryIds, secondaryIds] = isLocalReordered ? [local, remote] : [remote, local];
  const result = [...primaryIds];
  let previousIndex = -1;
  for (const id of secondaryIds) {
    if (!result.includes(id)) result.splice(previousIndex + 1, 0, id);
    previousIndex = result.indexOf(id);
  }
  return result;
}

function intersectIds(ids: string[], otherIds: string[]): string[] {
  const otherIdSet = new Set(otherIds);
  return ids.filter((id) => otherIdSet.has(id));
}

function listIds(items: { id: string }[]): string[] {
  return items.map(({ id }) => id);
}

function mapInput<Value, Result>(
  { base, local, remote }: MergeInput<Value>,
  mapValue: (value: Value) => Result
): MergeInput<Result> {
  return { base: mapValue(base), local: mapValue(local), remote: mapValue(remote) };
}

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first, normaliseValue) === JSON.stringify(second, normaliseValue);
}

/** The server reorders keys and omits empty values, and neither is a change. */
function normaliseValue(_key: string, value: unknown): unknown {
  if (Array.isArray(value)) return value.length > 0 ? value : undefined;
  if (typeof value !== "object" || value === null) return value || undefined;
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1))
  );
}
