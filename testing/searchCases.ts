import queries from "./searchQueries.json";
import { readSharedJson } from "./usdaData";

interface SearchCase {
  query: string;
  /** A pattern for the name of the food wanted. */
  wanted: string;
}

const casesOf = (patterns: Record<string, string>): SearchCase[] =>
  Object.entries(patterns).map(([query, wanted]) => ({ query, wanted }));

export const SEARCH_CASES: Record<string, () => SearchCase[]> = {
  everyday: () => readSharedJson("cases/search.json"),
  tuning: () => casesOf(queries.tuning),
  "held-out": () => casesOf(queries.heldOut),
};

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
