import type { z } from "zod";

import type { FileService } from "@/services/files";
import { parseJson } from "@/utils/json";
import { createTaskQueue } from "@/utils/taskQueue";

/**
 * One member's JSON documents: copies of server data, and drafts. They are files because a
 * template or run can exceed the 2 MB that AsyncStorage holds per value on Android.
 */
export interface DocumentStorage {
  /** Returns undefined when the document is missing or does not match `schema`. */
  readDocument: <Value>(name: string, schema: z.ZodType<Value>) => Promise<Value | undefined>;
  writeDocument: (name: string, value: unknown) => Promise<void>;
  deleteDocument: (name: string) => Promise<void>;
}

export function createDocumentStorage(files: FileService, memberId: string): DocumentStorage {
  const enqueueTask = createTaskQueue();
  const getPath = (name: string): string => `${memberId}/${name}.json`;
  return {
    readDocument: async (name, schema) => {
      const text = await enqueueTask(() => files.readText(getPath(name)));
      return text === undefined ? undefined : parseJson(text, schema);
    },
    writeDocument: (name, value) =>
      enqueueTask(() => files.writeText(getPath(name), JSON.stringify(value))),
    deleteDocument: (name) => enqueueTask(() => files.deleteFile(getPath(name))),
  };
}
