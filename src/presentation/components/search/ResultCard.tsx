import { memo, type ReactNode } from "react";
import { View } from "react-native";
import type { FoodChoice } from "@/domain/diary/foodChoices";
import { quantityText } from "@/domain/units/quantity";
import { FoodCard } from "@/presentation/components/foods/FoodCard";
import { useRoutes } from "@/presentation/navigation/routes";
import { layout } from "@/presentation/theme/layout";

interface Props {
  choice: FoodChoice;
  isStale?: boolean;
  onLog(choice: FoodChoice): unknown;
  children?: ReactNode;
}

/** Opens Food Detail on the amount shown, or logs that amount in one tap. */
export const ResultCard = memo(function ResultCard({ choice, onLog, ...card }: Props): ReactNode {
  const navigation = useRoutes();
  const { item, name, quantity, basis, withoutSalt, amountNote } = choice;
  const open = (): void =>
    navigation.navigate("FoodDetail", {
      id: item.id,
      ...(basis !== "serving" && { quantity }),
      withoutSalt,
      amountNote,
    });
  // The amount shown is then not the one typed, so the user has to choose.
  const action = amountNote
    ? { label: "Log…", "aria-label": `Log another amount of ${name}`, onPress: open }
    : {
        label: "Log",
        "aria-label": `Log ${quantityText(quantity, item)} of ${name}`,
        onPress: () => onLog(choice),
      };
  return (
    <View style={layout.listRow}>
      <FoodCard {...card} choice={choice} onOpen={open} action={action} />
    </View>
  );
});
