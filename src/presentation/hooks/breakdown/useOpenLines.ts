import { type RefObject, useCallback, useEffect, useRef, useState } from "react";
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import type { Bookmark } from "@/domain/breakdown/lines";

interface OpenLines<Row> {
  /** The open line, then the line open inside it, and so on. */
  path: Bookmark[];
  open(path: Bookmark[]): void;
  /** Scrolls back to the innermost line, once a change has redrawn it. */
  reveal(): void;
  /** Takes the view of each line on the path. */
  track(depth: number, view: View | null): void;
  listRef: RefObject<FlatList<Row> | null>;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

const MARGIN = 8;

/** Lines close when `topic` changes. */
export function useOpenLines<Row>(topic: string): OpenLines<Row> {
  const [path, open] = useState<Bookmark[]>([]);
  const [shownTopic, setShownTopic] = useState(topic);
  if (topic !== shownTopic) {
    setShownTopic(topic);
    open([]);
  }

  const listRef = useRef<FlatList<Row>>(null);
  const views = useRef<(View | null)[]>([]);
  const scrolled = useRef(0);
  const animated = !useReducedMotion();
  useEffect(() => {
    const list = listRef.current;
    const line = views.current.slice(0, path.length).findLast(Boolean);
    line?.measureInWindow((_x, lineTop) =>
      (list?.getNativeScrollRef() as View | null)?.measureInWindow((_left, listTop) =>
        list?.scrollToOffset({ offset: scrolled.current + lineTop - listTop - MARGIN, animated }),
      ),
    );
  }, [path, animated]);

  return {
    path,
    open,
    reveal: () => open((marks) => [...marks]),
    track: useCallback((depth, view) => void (views.current[depth] = view), []),
    listRef,
    onScroll: ({ nativeEvent }) => void (scrolled.current = nativeEvent.contentOffset.y),
  };
}
