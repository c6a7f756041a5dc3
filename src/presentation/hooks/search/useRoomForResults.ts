import { type RefObject, useEffect, useRef, useState } from "react";
import { type FlatList, Keyboard, type LayoutChangeEvent } from "react-native";
import { useTextScale } from "@/presentation/theme/typography";
import type { SearchText } from "./useSearchText";

/** The height above the keyboard that holds the tabs as well as a result, at the usual text size. */
const ROOM_FOR_TABS = 480;

interface Room {
  showsDone: boolean;
  showsTabs: boolean;
  onFieldLayout(event: LayoutChangeEvent): void;
}

/** While a food is being typed on the phone's keyboard, what would hide the first result gives way. */
export function useRoomForResults(
  { query }: SearchText,
  listRef: RefObject<Pick<FlatList, "scrollToOffset"> | null>,
): Room {
  const [keyboardTop, setKeyboardTop] = useState<number>();
  useEffect(() => {
    const listeners = [
      Keyboard.addListener("keyboardDidShow", ({ endCoordinates }) =>
        setKeyboardTop(endCoordinates.screenY),
      ),
      Keyboard.addListener("keyboardDidHide", () => setKeyboardTop(undefined)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  const fieldTop = useRef(0);
  const scale = useTextScale();
  const isTyping = keyboardTop !== undefined && query !== "";
  // An alert above the field has been seen by now.
  useEffect(() => {
    if (isTyping) listRef.current?.scrollToOffset({ offset: fieldTop.current, animated: false });
  }, [isTyping, query, listRef]);

  return {
    showsDone: !isTyping,
    showsTabs: !isTyping || keyboardTop / scale >= ROOM_FOR_TABS,
    onFieldLayout: ({ nativeEvent }) => void (fieldTop.current = nativeEvent.layout.y),
  };
}
