import type { ReactNode } from "react";
import { fluidText } from "@/domain/diary/glass";
import { useNutrients, usePreferences } from "@/presentation/hooks/account/usePreferences";
import { useRoutes } from "@/presentation/navigation/routes";
import { LinkRow } from "./SettingRows";

export function GlassCard({ onLeave }: { onLeave?(): void }): ReactNode {
  const [navigation, { glass }, { waterMl }] = [useRoutes(), usePreferences(), useNutrients()];
  return (
    <LinkRow
      icon="cup-water"
      label="Change glass"
      value={`Each tap on “+ Fluid” adds ${fluidText(glass, waterMl)}.`}
      onPress={() => {
        onLeave?.();
        navigation.navigate("Glass");
      }}
    />
  );
}
