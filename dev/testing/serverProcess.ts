import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";

/** `npm run build:dev-servers` writes the binaries here. */
const BINARY_DIRECTORY = path.resolve(__dirname, "../../dist/dev");

export interface ServerProcess {
  url: string;
  stopServer: () => Promise<void>;
}

/** Starts a Go server and resolves once it has printed its address. */
export async function startServerProcess(
  binaryName: string,
  args: string[] = [],
  env = process.env
): Promise<ServerProcess> {
  const child = spawn(path.join(BINARY_DIRECTORY, binaryName), args, {
    env,
    stdio: ["pipe", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  const port = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).on("line", (line) => {
      const match = /http:\/\/[\w.]+:(\d+)/.exec(line);
      if (match?.[1]) resolve(match[1]);
    });
    exit.then(
      ([code]) => reject(new Error(`${binaryName} exited with code ${code} before listening`)),
      reject
    );
  });
  return {
    url: `http://127.0.0.1:${port}`,
    stopServer: async () => {
      child.kill();
      await exit;
    },
  };
}

/** Starts the real API on a free port, with an empty database that is dropped when it stops. */
export async function startDevServer(extraArgs: string[] = []): Promise<ServerProcess> {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "roundmark-media-"));
  const { url, stopServer } = await startServerProcess("devserver", [
    "-listen=127.0.0.1:0",
    "-temporary-database",
    "-seed=false",
    `-media-directory=${mediaDirectory}`,
    ...extraArgs,
  ]);
  return {
    url,
    stopServer: async () => {
      await stopServer();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
