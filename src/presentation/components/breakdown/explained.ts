import type { Breakdown } from "@/domain/breakdown/breakdown";
import type { Nutrient } from "@/domain/nutrients/nutrientTable";

/** What every card of the breakdown is about. */
export interface Explained {
  breakdown: Breakdown;
  nutrient: Nutrient;
}
