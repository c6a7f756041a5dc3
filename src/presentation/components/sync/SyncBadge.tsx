import type { ReactNode } from "react";
import { View } from "react-native";
import type { DiaryEntry } from "@/data/diary/diaryRepository";
import { Caption } from "@/presentation/components/ui/AppText";
import { Icon } from "@/presentation/components/ui/Icon";
import { layout } from "@/presentation/theme/layout";

export function syncText({ syncState, failure }: DiaryEntry): string | null {
  if (syncState === "synced") return null;
  return failure ? `Sync failed. ${failure}` : "Pending sync";
}

export function SyncBadge({ mark }: { mark: DiaryEntry }): ReactNode {
  const [text, { failure }] = [syncText(mark), mark];
  if (!text) return null;
  const color = failure ? "red" : "softInk";
  return (
    <View style={layout.row}>
      <Icon name={failure ? "alert-circle" : "cloud-upload-outline"} color={color} size={18} />
      <Caption color={color} style={layout.shrink}>
        {text}
      </Caption>
    </View>
  );
}
