import { create } from "zustand";
import { announce } from "@/presentation/utils/announce";
import { buzz } from "@/presentation/utils/haptics";

export interface MessageAction {
  label: string;
  onPress(): unknown;
}

export interface Message {
  text: string;
  isError?: boolean;
  actions?: MessageAction[];
}

/** Long enough to read slowly and reach Undo. An error stays until dismissed. */
const SHOWN_FOR_MS = 12_000;

export const useMessage = create<{ message: Message | null }>(() => ({ message: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function dismissMessage(): void {
  clearTimeout(timer);
  useMessage.setState({ message: null });
}

export function showMessage(message: Message): void {
  clearTimeout(timer);
  useMessage.setState({ message });
  announce(message.text);
  buzz(message.isError ? "Error" : "Success");
  if (!message.isError) timer = setTimeout(dismissMessage, SHOWN_FOR_MS);
}
