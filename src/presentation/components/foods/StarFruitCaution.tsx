import type { ReactNode } from "react";
import { holdsStarFruit, type NamedWithParts, STAR_FRUIT_CAUTION } from "@/domain/names/starFruit";
import { Notice } from "@/presentation/components/ui/Notice";

/** Draws nothing unless one of the foods is star fruit or holds it. */
export function StarFruitCaution({ foods }: { foods: readonly NamedWithParts[] }): ReactNode {
  if (!foods.some(holdsStarFruit)) return null;
  return <Notice isError role="note" testID="star-fruit-caution" text={STAR_FRUIT_CAUTION} />;
}
