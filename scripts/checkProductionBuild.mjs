// Checks that the output of `npm run build` holds nothing from a dev/ directory.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";

for (const platform of ["ios", "android"]) {
  const directory = `dist/app/_expo/static/js/${platform}`;
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith(".map"));
  /** @type {{ sources: string[] }} */
  const { sources } = JSON.parse(readFileSync(`${directory}/${sourceMapName}`, "utf8"));
  const projectSources = sources.filter((source) => !source.includes("node_modules"));
  assert.ok(
    projectSources.includes("/src/sync/push.ts"),
    `${sourceMapName} lacks the app's sources`
  );
  assert.deepEqual(
    projectSources.filter((source) => /\/(dev|e2e)\//.test(source)),
    []
  );
}

const symbols = execFileSync("go", ["tool", "nm", "dist/server/roundmark"], {
  encoding: "utf8",
  maxBuffer: Infinity,
});
assert.ok(
  symbols.includes("roundmark/server/internal/runs"),
  "the binary lacks the server's symbols"
);
assert.deepEqual(symbols.match(/roundmark\/server\/dev\S*/g), null);

console.log("The bundles and the server binary hold nothing from dev/.");
