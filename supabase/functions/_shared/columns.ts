import { mapKeys } from "es-toolkit";

type Fields = Record<string, unknown>;

// Only top-level keys change, and digits stay attached: jsonb keeps the spec's keys, and per100 its name.
export const toColumns = (fields: Fields): Fields =>
  mapKeys(fields, (_, key) => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));

export const fromColumns = (columns: Fields): Fields =>
  mapKeys(columns, (_, key) => key.replace(/_./g, (pair) => pair.charAt(1).toUpperCase()));
