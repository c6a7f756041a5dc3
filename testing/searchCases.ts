import type { Phrase, SearchCase } from "./relevance";
import queries from "./searchQueries.json";
import { hasUsdaData, readSharedJson } from "./usdaData";

const casesOf = (patterns: Record<string, string>): SearchCase[] =>
  Object.entries(patterns).map(([query, wanted]) => ({ query, wanted }));

export const SEARCH_CASES: Record<string, SearchCase[]> = {
  ...(hasUsdaData && { everyday: readSharedJson("cases/search.json") }),
  "own, first": casesOf(queries.first),
  "own, second": casesOf(queries.second),
};

/** Names as other people wrote them. The first result must be right. */
export const PHRASES: Phrase[] = hasUsdaData ? readSharedJson("cases/phrases.json") : [];
