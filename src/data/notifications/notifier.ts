export type NotificationPermission = "granted" | "unasked" | "denied" | "unavailable";

export interface Notifier {
  permission(): Promise<NotificationPermission>;
  /** Shows the system's question if it has not been answered yet. */
  ask(): Promise<NotificationPermission>;
  show(title: string, body: string): Promise<void>;
}
