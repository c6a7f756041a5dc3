import { useFocusEffect } from "@react-navigation/native";
import { syncSoon } from "@/presentation/state/commit";

export const useSyncOnFocus = (): void => useFocusEffect(syncSoon);
