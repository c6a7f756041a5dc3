import { noop } from "es-toolkit";
import {
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import type { View } from "react-native";
import { GUTTER } from "@/presentation/theme/layout";

interface Props {
  content: RefObject<View | null>;
  scrollTo(y: number): void;
  children: ReactNode;
}

const Errors = createContext<{ spots: Set<View>; reveal(): void } | null>(null);
const Attempts = createContext(0);

const topOf = (spot: View, content: View): Promise<number> =>
  new Promise((resolve) =>
    spot.measureLayout(
      content,
      (_, top) => resolve(top),
      () => resolve(Infinity),
    ),
  );

/** Scrolls a page to its first error after its main action, which would otherwise seem to do nothing. */
export function PageErrors({ content, scrollTo, children }: Props): ReactNode {
  // A state, so that the errors which the action has just set are drawn before they are looked for.
  const [attempts, setAttempts] = useState(0);
  const [errors] = useState(() => ({
    spots: new Set<View>(),
    reveal: () => setAttempts((count) => count + 1),
  }));

  const scrollToFirst = useEffectEvent(async () => {
    const page = content.current;
    if (!page) return;
    const top = Math.min(
      ...(await Promise.all([...errors.spots].map((spot) => topOf(spot, page)))),
    );
    if (top < Infinity) scrollTo(Math.max(0, top - GUTTER));
  });
  useEffect(() => {
    if (attempts > 0) void scrollToFirst();
  }, [attempts]);

  return (
    <Errors value={errors}>
      <Attempts value={attempts}>{children}</Attempts>
    </Errors>
  );
}

/** How often the page's main action was tried. */
export const useAttempts = (): number => use(Attempts);

export const useRevealError = (): (() => void) => use(Errors)?.reveal ?? noop;

/** The ref for a view that the page should scroll to while it holds an error. */
export function useErrorSpot(hasError: boolean): RefObject<View | null> {
  const ref = useRef<View>(null);
  const spots = use(Errors)?.spots;
  useEffect(() => {
    const spot = ref.current;
    if (!hasError || !spot) return undefined;
    spots?.add(spot);
    return () => void spots?.delete(spot);
  }, [hasError, spots]);
  return ref;
}
