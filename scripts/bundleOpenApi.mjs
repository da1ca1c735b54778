// Merges the per-resource files in server/openapi/ into server/openapi.yaml.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";

import { parse, stringify } from "yaml";

const SOURCE_DIRECTORY = "server/openapi";
const ROOT_FILE_NAME = "common.yaml";
const OUTPUT_PATH = "server/openapi.yaml";

/** @param {string} fileName */
function readDocument(fileName) {
  return parse(readFileSync(`${SOURCE_DIRECTORY}/${fileName}`, "utf8"));
}

/**
 * @param {Record<string, unknown>} target
 * @param {Record<string, unknown>} source
 * @param {string} fileName
 */
function mergeDefinitions(target, source, fileName) {
  for (const [key, definition] of Object.entries(source)) {
    if (key in target) throw new Error(`${fileName} defines "${key}", which is already defined`);
    target[key] = definition;
  }
}

const { components, ...header } = readDocument(ROOT_FILE_NAME);
const paths = {};
for (const fileName of readdirSync(SOURCE_DIRECTORY).sort()) {
  if (fileName === ROOT_FILE_NAME) continue;
  const document = readDocument(fileName);
  mergeDefinitions(paths, document.paths ?? {}, fileName);
  for (const [kind, definitions] of Object.entries(document.components ?? {})) {
    mergeDefinitions((components[kind] ??= {}), definitions, fileName);
  }
}

// YAML 1.1 output quotes "yes" and "no", which some parsers would read as booleans.
const yaml = stringify(
  { ...header, paths, components },
  { version: "1.1", aliasDuplicateObjects: false }
);
writeFileSync(OUTPUT_PATH, `# Generated from openapi/*.yaml by \`npm run generate\`.\n${yaml}`);
