import { type ReactNode, useState } from "react";
import { BLANK_MEAL, mealDraftOf } from "@/domain/foods/mealForm";
import { MealForm } from "@/presentation/components/editors/MealForm";
import { CatalogNotices } from "@/presentation/components/search/CatalogNotices";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { Screen } from "@/presentation/components/ui/Screen";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { useFoodLookup } from "@/presentation/hooks/foods/useFoodLookup";
import { useOwnMeals } from "@/presentation/hooks/foods/useOwnFoods";
import type { ScreenProps } from "@/presentation/navigation/routes";

export function MealBuilderScreen({ route: { params } }: ScreenProps<"MealBuilder">): ReactNode {
  const lookup = useFoodLookup();
  // The user's own meal is edited; a ready-made one is copied.
  const origin = params.id ? lookup.meal(params.id) : undefined;
  // As at opening, or a copy would renumber itself once it is saved.
  const [ownMeals] = useState(useOwnMeals());
  const initial = origin ? mealDraftOf(origin, lookup, ownMeals) : BLANK_MEAL;
  if (initial) return <MealForm origin={origin} initial={initial} thenLog={params.thenLog} />;
  return (
    <Screen header={<BackBar title="Edit meal" />}>
      <EmptyCard
        icon="cloud-download-outline"
        title="One moment"
        hint="This meal opens once all its foods are on this phone."
      />
      <CatalogNotices />
    </Screen>
  );
}
