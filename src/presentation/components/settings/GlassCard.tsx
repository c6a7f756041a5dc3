import type { ReactNode } from "react";
import { fluidText } from "@/domain/diary/glass";
import { AppText } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { useNutrients, usePreferences } from "@/presentation/hooks/account/usePreferences";
import { useRoutes } from "@/presentation/navigation/routes";

export function GlassCard({ onLeave }: { onLeave?(): void }): ReactNode {
  const [navigation, { glass }, { waterMl }] = [useRoutes(), usePreferences(), useNutrients()];
  return (
    <Card title="Your glass">
      <AppText>{`Each tap on “+ Fluid” adds ${fluidText(glass, waterMl)}.`}</AppText>
      <Button
        kind="outlined"
        icon="cup-water"
        label="Change glass"
        onPress={() => {
          onLeave?.();
          navigation.navigate("Glass");
        }}
      />
    </Card>
  );
}
