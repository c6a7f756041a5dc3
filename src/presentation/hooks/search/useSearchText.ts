import { useCallback, useEffect, useState } from "react";

const PAUSE_MS = 300;

interface Texts {
  typed: string;
  /** The text that the results are for, which trails what is typed. */
  query: string;
}

export interface SearchText extends Texts {
  /** The results are for earlier text, so nothing may act on them. */
  isStale: boolean;
  type(text: string): void;
  /** Skips the pause. */
  searchFor(text: string): void;
}

export function useSearchText(): SearchText {
  const [{ typed, query }, setTexts] = useState<Texts>({ typed: "", query: "" });
  const searchFor = useCallback(
    (text: string) => setTexts({ typed: text, query: text.trim() }),
    [],
  );
  const isStale = typed.trim() !== query;

  useEffect(() => {
    const catchUp = (): void => setTexts((texts) => ({ ...texts, query: texts.typed.trim() }));
    const pause = isStale ? setTimeout(catchUp, PAUSE_MS) : undefined;
    return () => clearTimeout(pause);
  }, [typed, isStale]);

  return {
    typed,
    query,
    isStale,
    searchFor,
    type: (text) => setTexts((texts) => ({ typed: text, query: text.trim() && texts.query })),
  };
}
