import { isEqual } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { FLUID_UNITS } from "@/domain/units/quantity";
import { draftOf, parseQuantity } from "@/domain/units/quantityDraft";
import { QuantityField } from "@/presentation/components/diary/QuantityField";
import { AppText } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { DiscardQuestion } from "@/presentation/components/ui/DiscardQuestion";
import { Screen } from "@/presentation/components/ui/Screen";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { usePreferences } from "@/presentation/hooks/account/usePreferences";
import { useDraftGuard } from "@/presentation/hooks/ui/useDraftGuard";
import type { ScreenProps } from "@/presentation/navigation/routes";
import { changePreferences } from "@/presentation/state/accountActions";

export function GlassScreen({ navigation }: ScreenProps<"Glass">): ReactNode {
  const [{ glass }, guard] = [usePreferences(), useDraftGuard()];
  const [draft, setDraft] = useState(draftOf(glass));
  const reading = parseQuantity(draft);

  async function save(): Promise<void> {
    if (reading.ok && (await changePreferences({ glass: reading.value })).ok)
      guard.leave(navigation.goBack);
  }

  return (
    <Screen header={<BackBar title="Your glass" />} footer={<Button label="Save" onPress={save} />}>
      <Card>
        <AppText>How much each tap on “+ Fluid” adds.</AppText>
        <QuantityField draft={draft} reading={reading} units={FLUID_UNITS} onChange={setDraft} />
      </Card>
      <DiscardQuestion hasChanges={!reading.ok || !isEqual(reading.value, glass)} guard={guard} />
    </Screen>
  );
}
