import type { ReactNode } from "react";
import { findLoggable } from "@/domain/foods/loggable";
import { LogForm } from "@/presentation/components/foods/LogForm";
import { Button, IconButton } from "@/presentation/components/ui/Button";
import { EmptyCard } from "@/presentation/components/ui/EmptyCard";
import { Screen } from "@/presentation/components/ui/Screen";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { useFoodLookup, useStarredIds } from "@/presentation/hooks/foods/useFoodLookup";
import type { ScreenProps } from "@/presentation/navigation/routes";
import { setStarred } from "@/presentation/state/libraryActions";

export function FoodDetailScreen({ route, navigation }: ScreenProps<"FoodDetail">): ReactNode {
  const { id, ...placement } = route.params;
  const item = findLoggable(useFoodLookup(), id);
  const isStarred = useStarredIds().has(id);
  const star = item && (
    <IconButton
      label={isStarred ? "Remove from favorites" : "Add to favorites"}
      icon={isStarred ? "star" : "star-outline"}
      onPress={() => setStarred(item, !isStarred)}
    />
  );
  const header = <BackBar title="How much?" trailing={star} />;

  if (!item) {
    return (
      <Screen header={header}>
        <EmptyCard
          icon="trash-can-outline"
          title="This food was deleted"
          hint="Go back to pick another."
        />
      </Screen>
    );
  }
  return (
    // The form starts over when an edit changes what its units weigh.
    <LogForm key={JSON.stringify(item.units)} header={header} item={item} placement={placement}>
      {item.isOwn && (
        <Button
          kind="outlined"
          icon="pencil-outline"
          label={`Edit ${item.refType}`}
          onPress={() =>
            navigation.navigate(item.refType === "meal" ? "MealBuilder" : "CustomFood", { id })
          }
        />
      )}
      {!item.isOwn && item.refType === "meal" && (
        <Button
          kind="outlined"
          icon="content-copy"
          label="Copy and edit"
          onPress={() => navigation.navigate("MealBuilder", { id, thenLog: placement })}
        />
      )}
    </LogForm>
  );
}
