import { readdirSync, readFileSync } from "node:fs";

const subjects = readdirSync(__dirname).filter((name) => !name.includes("."));

const importedBy = (subject) =>
  readdirSync(`${__dirname}/${subject}`, { recursive: true })
    .filter((file) => /(?<!\.test)\.ts$/.test(file))
    .flatMap((file) => [
      ...readFileSync(`${__dirname}/${subject}/${file}`, "utf8").matchAll(/"@\/domain\/(\w+)\//g),
    ])
    .map(([, other]) => other)
    .filter((other) => other !== subject);

it("has no cycle between the domain's subjects", () => {
  const imports = new Map(subjects.map((subject) => [subject, new Set(importedBy(subject))]));
  expect(imports.get("diary")).toContain("foods");

  const cyclesFrom = (path) =>
    [...imports.get(path.at(-1))].flatMap((next) => {
      if (next === path[0]) return [[...path, next].join(" > ")];
      return path.includes(next) ? [] : cyclesFrom([...path, next]);
    });
  expect(subjects.flatMap((subject) => cyclesFrom([subject]))).toEqual([]);
});
