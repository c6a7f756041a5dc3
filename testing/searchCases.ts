import type { SearchCase } from "./relevance";
import queries from "./searchQueries.json";
import { hasUsdaData, readSharedJson } from "./usdaData";

const casesOf = (patterns: Record<string, string>): SearchCase[] =>
  Object.entries(patterns).map(([query, wanted]) => ({ query, wanted }));

export const SEARCH_CASES: Record<string, SearchCase[]> = {
  ...(hasUsdaData && { everyday: readSharedJson("cases/search.json") }),
  tuning: casesOf(queries.tuning),
  "held-out": casesOf(queries.heldOut),
};
