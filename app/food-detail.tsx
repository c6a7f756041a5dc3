import type { ReactNode } from "react";
import { asItIsNow } from "@/domain/diary/recents";
import { findLoggable } from "@/domain/foods/loggable";
import { LogForm } from "@/presentation/components/foods/LogForm";
import { Button, IconButton } from "@/presentation/components/ui/Button";
import { DeletedScreen } from "@/presentation/components/ui/DeletedScreen";
import { BackBar } from "@/presentation/components/ui/TitleBar";
import { useFoodLookup } from "@/presentation/hooks/foods/useFoodLookup";
import { useStarredIds } from "@/presentation/hooks/foods/useStarredIds";
import type { ScreenProps } from "@/presentation/navigation/routes";
import { setStarred } from "@/presentation/state/foodActions";

export function FoodDetailScreen({ route, navigation }: ScreenProps<"FoodDetail">): ReactNode {
  const { id, quantity, ...asked } = route.params;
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

  if (!item) return <DeletedScreen header={header} noun="food" />;
  return (
    // The form starts over when an edit changes what its units weigh.
    <LogForm
      key={JSON.stringify(item.units)}
      header={header}
      item={item}
      quantity={quantity ? asItIsNow(quantity, item) : item.serving}
      {...asked}
    >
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
          onPress={() => navigation.navigate("MealBuilder", { id, thenLog: true })}
        />
      )}
    </LogForm>
  );
}
