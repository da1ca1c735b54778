import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { createId } from "@/utils/ids";

import { type ServerProcess, startServerProcess } from "./serverProcess";

/** The real API on a database that can be backed up and restored, for the tests of one Jest file. */
export class RestorableServer {
  url = "http://127.0.0.1:0";
  private readonly databaseName = `roundmark_temporary_${createId().slice(-12)}`;
  private readonly backupName = `${this.databaseName}_backup`;
  private mediaDirectory = "";
  private serverProcess: ServerProcess | undefined;

  constructor() {
    beforeAll(async () => {
      this.mediaDirectory = await mkdtemp(path.join(tmpdir(), "roundmark-media-"));
      await this.startServer();
    });
    afterAll(async () => {
      await this.serverProcess?.stopServer();
      await dropDatabase(this.databaseName);
      await dropDatabase(this.backupName);
      await rm(this.mediaDirectory, { recursive: true });
    });
  }

  createBackup(): Promise<void> {
    return this.copyDatabase(this.databaseName, this.backupName);
  }

  restoreBackup(): Promise<void> {
    return this.copyDatabase(this.backupName, this.databaseName);
  }

  private async copyDatabase(sourceName: string, targetName: string): Promise<void> {
    await this.serverProcess?.stopServer();
    await dropDatabase(targetName);
    await executeSql(`CREATE DATABASE ${targetName} TEMPLATE ${sourceName}`);
    await this.startServer();
  }

  private async startServer(): Promise<void> {
    this.serverProcess = await startServerProcess(
      "devserver",
      [
        `-listen=${new URL(this.url).host}`,
        "-seed=false",
        `-media-directory=${this.mediaDirectory}`,
      ],
      { ...process.env, DATABASE_URL: getDatabaseUrl(this.databaseName) }
    );
    this.url = this.serverProcess.url;
  }
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? "postgres:///");
  url.pathname = databaseName;
  return url.href;
}

function dropDatabase(databaseName: string): Promise<void> {
  return executeSql(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
}

async function executeSql(statement: string): Promise<void> {
  await promisify(execFile)("psql", ["--command", statement, getDatabaseUrl("postgres")]);
}
