import type { Nutrient } from "@/domain/nutrients/nutrientTable";
import { amountText } from "@/domain/nutrients/nutrientText";
import { gramsText } from "@/domain/units/quantity";
import type { RecipeSalt } from "./recipeSalt";

const saltAmountText = ({ grams, sodiumMg }: RecipeSalt, sodium: Nutrient): string =>
  `${gramsText(grams)} of cooking salt (${amountText(sodium, sodiumMg)} of sodium)`;

/** For a list of foods. */
export const saltNote = (salt: RecipeSalt, sodium: Nutrient): string =>
  salt.isLeftOut
    ? "Made without salt"
    : `Includes cooking salt: ${amountText(sodium, salt.sodiumMg)} of sodium`;

/** Beside the switch. */
export const saltExplanation = (salt: RecipeSalt, sodium: Nutrient): string =>
  salt.isLeftOut
    ? `Not counted: the ${saltAmountText(salt, sodium)} in USDA's recipe. A change here is remembered for this food.`
    : `USDA's recipe includes ${saltAmountText(salt, sodium)} in this amount.`;
