export interface SearchCase {
  query: string;
  /** A pattern for the name of the food wanted. */
  wanted: string;
}

/** The queries whose wanted food is not among the first three names. */
export const missedQueries = (
  cases: SearchCase[],
  namesFor: (query: string) => string[],
): string[] =>
  cases
    .filter(
      ({ query, wanted }) =>
        !namesFor(query)
          .slice(0, 3)
          .some((name) => new RegExp(wanted, "i").test(name)),
    )
    .map(({ query }) => query);

export interface Phrase {
  query: string;
  /** Null where the catalog has nothing fit, which the search must admit. */
  wanted: string | null;
}

/** The phrases whose first result is wrong. */
export const missedPhrases = (
  phrases: Phrase[],
  firstFor: (query: string) => { name?: string; note: string | null },
): string[] =>
  phrases
    .filter(({ query, wanted }) => {
      const { name, note } = firstFor(query);
      return wanted === null ? name && !note : !new RegExp(wanted, "i").test(name ?? "");
    })
    .map(({ query }) => query);
