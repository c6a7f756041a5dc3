import type { ReactNode } from "react";
import { FREE_CUSTOM_ITEMS } from "@/domain/premium/plan";
import { AppText } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { Notice } from "@/presentation/components/ui/Notice";
import { Screen } from "@/presentation/components/ui/Screen";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { useHasPremium } from "@/presentation/hooks/premium/useHasPremium";
import { useUpgrade } from "@/presentation/hooks/premium/useUpgrade";
import { layout } from "@/presentation/theme/layout";

export function UpgradeScreen(): ReactNode {
  const hasPremium = useHasPremium();
  const { product, isTestStore, isBusy, problem, buy, restore } = useUpgrade();
  return (
    <Screen header={<BackBar title="Upgrade" eyebrow="Premium" />}>
      <EmptyCard
        icon="chart-line"
        title="Month trends"
        hint="Each nutrient over the last 30 days."
      />
      <EmptyCard
        icon="infinity"
        title="Unlimited custom foods and meals"
        hint={`A free account holds ${FREE_CUSTOM_ITEMS}.`}
      />
      <Card>
        <AppText type="title" style={layout.centered}>
          {hasPremium ? "You have Premium" : (product?.price ?? "Asking the store…")}
        </AppText>
        {isTestStore && <Notice text="This is the local test store. No money is charged." />}
        {problem ? <Notice isError text={problem} /> : null}
        {!hasPremium && <Button label="Buy" disabled={!product} isBusy={isBusy} onPress={buy} />}
        <Button kind="outlined" label="Restore" disabled={isBusy} onPress={restore} />
      </Card>
    </Screen>
  );
}
