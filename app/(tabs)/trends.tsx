import { type ReactNode, useState } from "react";
import { NUTRIENT_KEYS, type NutrientKey } from "@/domain/nutrients/nutrientTable";
import type { Period } from "@/domain/trends/trends";
import { TrendReport } from "@/presentation/components/trends/TrendReport";
import { Choices } from "@/presentation/components/ui/Choices";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { Screen } from "@/presentation/components/ui/Screen";
import { Tap } from "@/presentation/components/ui/Tap";
import { TitleBar } from "@/presentation/components/ui/TitleBar";
import { useNutrients } from "@/presentation/hooks/account/usePreferences";
import { useHasPremium } from "@/presentation/hooks/premium/useHasPremium";
import { useRoutes } from "@/presentation/navigation/routes";

const PERIODS: Period[] = ["Week", "Month"];

export function TrendsScreen(): ReactNode {
  const navigation = useRoutes();
  const nutrients = useNutrients();
  const hasPremium = useHasPremium();
  const [period, setPeriod] = useState<Period>("Week");
  const [key, setKey] = useState<NutrientKey>("potassiumMg");

  return (
    <Screen header={<TitleBar title="Trends" />}>
      <Choices role="tab" label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      <Choices
        label="Nutrient"
        options={NUTRIENT_KEYS}
        value={key}
        textOf={(each) => nutrients[each].label}
        onChange={setKey}
      />
      {period === "Month" && !hasPremium ? (
        <Tap testID="premium-lock" onPress={() => navigation.navigate("Upgrade")}>
          <EmptyCard
            icon="lock-outline"
            title="Part of Premium"
            hint="Tap to upgrade and see the last 30 days."
          />
        </Tap>
      ) : (
        <TrendReport key={period} period={period} nutrient={nutrients[key]} />
      )}
    </Screen>
  );
}
