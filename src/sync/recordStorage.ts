import { z } from "zod";

import type { KeyValueStorage } from "@/services/storage";
import { parseJson } from "@/utils/json";

import {
  type RecordChanges,
  type RecordOf,
  type Records,
  recordSchemas,
  type TableName,
} from "./records";

const STORAGE_FORMAT = 1;
// A run comes before its answers and photos, in case a platform applies only part of a multiSet.
const TABLE_NAMES: TableName[] = ["runs", "photos", "answers", "actions"];

export interface ReadResult<Table extends TableName> {
  records: RecordOf<Table>[];
  unreadableKeys: string[];
}

/** One member's records, each under its own key: `<memberId>/<table>/<id>`. */
export interface RecordStorage {
  /** Reads the records of `table` stored before this opened. Answers need `idPrefix`: `<runId>/`. */
  readRecords: <Table extends TableName>(
    table: Table,
    idPrefix?: string
  ) => Promise<ReadResult<Table>>;
  writeChanges: (changes: RecordChanges) => Promise<void>;
}

export async function openRecordStorage(
  storage: KeyValueStorage,
  memberId: string
): Promise<RecordStorage> {
  const initialKeys = await storage.getAllKeys();

  function listEntries(records: Records = {}): { key: string; record: unknown }[] {
    return TABLE_NAMES.flatMap((table) =>
      (records[table] ?? []).map((record) => ({ key: `${memberId}/${table}/${record.id}`, record }))
    );
  }

  async function readRecords<Table extends TableName>(
    table: Table,
    idPrefix = ""
  ): Promise<ReadResult<Table>> {
    const keyPrefix = `${memberId}/${table}/${idPrefix}`;
    const keys = initialKeys.filter((key) => key.startsWith(keyPrefix));
    const recordSchema: z.ZodType = recordSchemas[table];
    const schema = z.object({ format: z.literal(STORAGE_FORMAT), record: recordSchema });
    const result: ReadResult<Table> = { records: [], unreadableKeys: [] };
    for (const [key, text] of keys.length > 0 ? await storage.multiGet(keys) : []) {
      if (text === null) continue;
      const stored = parseJson(text, schema);
      if (stored) {
        result.records.push(stored.record as RecordOf<Table>);
      } else {
        // The copy survives a later save under the same key.
        await storage.setItem(`unreadable/${key}`, text);
        result.unreadableKeys.push(key);
      }
    }
    return result;
  }

  async function writeChanges({ save, remove }: RecordChanges): Promise<void> {
    const savedEntries = listEntries(save).map(({ key, record }): [string, string] => [
      key,
      JSON.stringify({ format: STORAGE_FORMAT, record }),
    ]);
    const removedKeys = listEntries(remove).map(({ key }) => key);
    if (savedEntries.length > 0) await storage.multiSet(savedEntries);
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys.reverse());
  }

  return { readRecords, writeChanges };
}
