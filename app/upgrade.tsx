import type { ReactNode } from "react";
import { FREE_CUSTOM_ITEMS } from "@/domain/premium/plan";
import type { Standing } from "@/domain/premium/standing";
import { AppText } from "@/presentation/components/ui/AppText";
import { Button } from "@/presentation/components/ui/Button";
import { Card } from "@/presentation/components/ui/Card";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { Notice } from "@/presentation/components/ui/Notice";
import { Screen } from "@/presentation/components/ui/Screen";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { useUpgrade } from "@/presentation/hooks/premium/useUpgrade";
import { layout } from "@/presentation/theme/layout";

/** The stages at which there is nothing to buy. */
const HEADLINES: Partial<Record<Standing["stage"], string>> = {
  active: "You have Premium",
  confirming: "Checking your purchase",
  renewing: "Checking for a renewal",
};

export function UpgradeScreen(): ReactNode {
  const { stage, note, product, isTestStore, busyWith, problem, buy, restore } = useUpgrade();
  const headline = HEADLINES[stage];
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
          {headline ?? product?.price ?? "Asking the store…"}
        </AppText>
        {note ? <AppText style={layout.centered}>{note}</AppText> : null}
        {(stage === "confirming" || stage === "renewing") && (
          <Notice
            icon="sync"
            text="The app keeps trying by itself. There is no need to buy again."
          />
        )}
        {isTestStore && <Notice text="This is the local test store. No money is charged." />}
        {problem ? <Notice isError text={problem} /> : null}
        {!headline && (
          <Button
            label="Buy"
            disabled={!product || busyWith !== null}
            isBusy={busyWith === "buy"}
            onPress={buy}
          />
        )}
        <Button
          kind="outlined"
          label="Restore"
          disabled={busyWith !== null}
          isBusy={busyWith === "restore"}
          onPress={restore}
        />
      </Card>
    </Screen>
  );
}
