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
