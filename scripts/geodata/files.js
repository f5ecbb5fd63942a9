import { readFileSync, writeFileSync } from "node:fs";

/** A file inside one of the source packages, most of which do not export it. */
export const sourceFile = (path) =>
  new URL(`node_modules/${path}`, import.meta.url);

export const readSourceJson = (path) =>
  JSON.parse(readFileSync(sourceFile(path), "utf8"));

export function writeData(name, data) {
  const text = `${JSON.stringify(data)}\n`;
  writeFileSync(new URL(`../../core/data/${name}.json`, import.meta.url), text);
  console.log(`core/data/${name}.json: ${Math.round(text.length / 1000)} kB`);
}
