import { shownName } from "./shownName";

interface Listed {
  id: string;
  name: string;
  isOwn: boolean;
}

/** USDA publishes some foods in more than one of its lists, each with its own figures. */
const FIGURES_BY_LIST: Record<string, string> = {
  fndds: "USDA's survey figures",
  sr: "USDA's 2018 figures",
  foundation: "USDA's newer lab figures",
};

/** What the filing words said, in plain ones. */
const PLAIN_NOTES: [RegExp, string][] = [
  [
    /.*NS as to (fat|form|part|skin|cooking method|type of \w+|icing|filling).*/,
    "$1 not specified",
  ],
  [
    /.*\b(NFS|NS as to|all (grades|classes|types|(commercial )?varieties)|mixed species).*/,
    "any kind",
  ],
  [/.*as ingredient.*/, "as an ingredient"],
  [/.*, for use ((on|with) .*)/, "$1"],
  [/.*, from raw.*/, "cooked from raw"],
];

function notesFor({ id, name, isOwn }: Listed): string[] {
  if (isOwn) return [];
  const figures = FIGURES_BY_LIST[id.replace(/-.*/, "")];
  return [
    ...PLAIN_NOTES.filter(([words]) => words.test(name)).map(([words, note]) =>
      name.replace(words, note),
    ),
    ...(figures ? [figures] : []),
  ];
}

/**
 * Gives the name on screen for a place in a list of results, no two alike. Among namesakes the user's
 * own keeps the plain name, or else the first, so nothing below that place has to be named.
 */
export function distinctNamer(items: readonly Listed[]): (index: number) => string {
  const own = new Set(items.filter(({ isOwn }) => isOwn).map(({ name }) => name.toLowerCase()));
  const taken = new Set<string>();
  const names: string[] = [];

  function freeNameFor(item: Listed): string {
    const isFree = (name: string): boolean =>
      !taken.has(name.toLowerCase()) && (item.isOwn || !own.has(name.toLowerCase()));
    const shown = shownName(item);
    const notes = isFree(shown) ? [] : notesFor(item);
    let name = shown;
    for (let tried = 0; !isFree(name); tried++) {
      name = `${shown} (${notes[tried] ?? `version ${tried - notes.length + 2}`})`;
    }
    taken.add(name.toLowerCase());
    return name;
  }

  return (index) => {
    names.push(...items.slice(names.length, index + 1).map(freeNameFor));
    return names[index] ?? "";
  };
}
