import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { Platform } from "react-native";
import { announce } from "@/presentation/utils/announce";

interface Props {
  text: string | null;
  /** For what is always on its screen, and so is no news at first. */
  onlyChanges?: boolean;
  /** The text shows in a view with the alert role, which browsers announce by themselves. */
  isAlert?: boolean;
}

/** Draws nothing. A screen reader hears each new text once, when its screen is in front. */
export function Announcement({ text, onlyChanges, isAlert }: Props): null {
  const speaks = useIsFocused() && !(isAlert && Platform.OS === "web");
  const heard = useRef(onlyChanges ? text : null);
  useEffect(() => {
    if (!speaks || !text || text === heard.current) return undefined;
    const withdraw = announce(text);
    return () => {
      if (!withdraw()) heard.current = text;
    };
  }, [text, speaks]);
  return null;
}
