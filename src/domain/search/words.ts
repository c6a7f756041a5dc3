import { deburr } from "es-toolkit";

const WORD = /\d+%|[a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/g;
const BEYOND_ASCII = /[^ -~]/;

export function wordsOf(text: string): string[] {
  const plain = BEYOND_ASCII.test(text) ? deburr(text.normalize("NFKC")) : text;
  return plain.toLowerCase().replace(/['’]/g, "").match(WORD) ?? [];
}

/** Gives a singular and its plural one spelling: berry and berries, cookie and cookies, tomato and tomatoes. */
export function stem(word: string): string {
  if (word.length < 3) return word;
  return word
    .replace(/([^su])s$/, "$1")
    .replace(/(.{2}(?:o|ch|sh|ss|x))e$/, "$1")
    .replace(/(.[^aeiou])(?:y|ie)$/, "$1i");
}

/** USDA's abbreviations in a name, spelled out. */
export function abbreviationNote(name: string): string | null {
  const notes = [
    /\bNFS\b/.test(name) && "NFS: not further specified",
    /\bNS\b/.test(name) && "NS: not specified",
  ];
  return notes.filter(Boolean).join(" · ") || null;
}
