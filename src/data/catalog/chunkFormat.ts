import { z } from "zod";
import { type Food, foodSchema, type Meal } from "@/domain/foods/food";
import { NUTRIENT_KEYS, perNutrient } from "@/domain/nutrients/nutrientTable";
import type { Portion, Recipe } from "@shared/foodShapes";

/** The catalog is cached as tuples, with each chunk's repeated texts written once: a quarter of the size of rows. */
export interface ChunkFormat<Item> {
  encode(items: Item[]): unknown;
  schema: z.ZodType<Item[]>;
}

/** Raise this when rows gain a field, which goes last and is optional. Phones then fetch every row again. */
export const EDITION = 2;

type Served = Pick<
  Food,
  | "id"
  | "fdcId"
  | "name"
  | "servingG"
  | "servingLabel"
  | "portions"
  | "isDrink"
  | "density"
  | "deletedAt"
>;

const FOOD_GROUPS = foodSchema.shape.foodGroup.options;
const [number, text] = [z.number(), z.string()];
/** Much quicker than z.array(number) where there is no JIT. */
const numbers = z.custom<number[]>((list) => Array.isArray(list) && list.every(Number.isFinite));
const FLAG = { drink: 1, servingIsNoPortion: 2 };

function chunkFormat<Item extends Food | Meal, Rest>(
  restSchema: z.ZodType<Rest>,
  restOf: (item: Item, indexOf: (label: string) => number) => Rest,
  itemOf: (served: Served, rest: Rest, labels: string[]) => Item,
): ChunkFormat<Item> {
  const rowSchema = z.tuple([
    text,
    number.nullable(),
    text,
    number,
    numbers,
    restSchema,
    number,
    text.optional(),
  ]);
  return {
    encode(items) {
      const labels = new Map<string, number>();
      const indexOf = (label: string): number => {
        const index = labels.get(label) ?? labels.size;
        labels.set(label, index);
        return index;
      };
      const pairOf = ({ label, grams }: Portion): number[] => [indexOf(label), grams];
      const rows = items.map((item) => {
        const serving = { label: item.servingLabel ?? "", grams: item.servingG ?? 0 };
        const isApart = item.portions[0]?.label !== serving.label;
        const flags = (item.isDrink ? FLAG.drink : 0) + (isApart ? FLAG.servingIsNoPortion : 0);
        const pairs = (isApart ? [serving, ...item.portions] : item.portions).flatMap(pairOf);
        return [
          item.id,
          item.fdcId,
          item.name,
          flags,
          pairs,
          restOf(item, indexOf),
          item.density ?? 0,
          ...(item.deletedAt ? [item.deletedAt] : []),
        ];
      });
      return { labels: [...labels.keys()], rows };
    },
    schema: z
      .object({ labels: z.array(text), rows: z.array(rowSchema) })
      .transform(({ labels, rows }) =>
        rows.map(([id, fdcId, name, flags, pairs, rest, density, deletedAt = null]) => {
          const portionAt = (index: number): Portion => ({
            label: labels[pairs[index * 2] ?? 0] ?? "",
            grams: pairs[index * 2 + 1] ?? 0,
          });
          const { label: servingLabel, grams: servingG } = portionAt(0);
          const portions: Portion[] = [];
          for (
            let index = flags & FLAG.servingIsNoPortion ? 1 : 0;
            index < pairs.length / 2;
            index++
          )
            portions.push(portionAt(index));
          const isDrink = Boolean(flags & FLAG.drink);
          return itemOf(
            {
              id,
              fdcId,
              name,
              servingG,
              servingLabel,
              portions,
              isDrink,
              density: density || null,
              deletedAt,
            },
            rest as Rest,
            labels,
          );
        }),
      ),
  };
}

function recipeFrom(links: number[], labels: string[]): Recipe | null {
  const recipe: Recipe = [];
  for (let at = 2; at < links.length; at += 2)
    recipe.push({ foodId: labels[links[at] ?? 0] ?? "", grams: links[at + 1] ?? 0 });
  return recipe.length > 0 ? recipe : null;
}

/** `links` is the category, the uses, then each ingredient and its grams. The first edition has none. */
type FoodRest = [aliases: string, group: number, values: (number | null)[], links?: number[]];

export const FOOD_CHUNKS = chunkFormat<Food, FoodRest>(
  z.tuple([
    text,
    number,
    z.array(number.nullable()).length(NUTRIENT_KEYS.length),
    numbers.optional(),
  ]),
  ({ aliases, foodGroup, per100, category, recipeUses, recipe }, indexOf) => [
    aliases,
    FOOD_GROUPS.indexOf(foodGroup),
    NUTRIENT_KEYS.map((key) => per100[key]),
    [
      indexOf(category),
      recipeUses,
      ...(recipe ?? []).flatMap(({ foodId, grams }) => [indexOf(foodId), grams]),
    ],
  ],
  (served, [aliases, group, values, links = []], labels) => ({
    ...served,
    source: "usda",
    servingUnit: "g",
    aliases,
    foodGroup: FOOD_GROUPS[group] ?? "plain",
    per100: perNutrient((key) => values[NUTRIENT_KEYS.indexOf(key)] ?? null),
    category: labels[links[0] ?? labels.length] ?? "",
    recipeUses: links[1] ?? 0,
    recipe: recipeFrom(links, labels),
  }),
);

export const MEAL_CHUNKS = chunkFormat<Meal, [string, number, number][]>(
  z.array(z.tuple([text, number, number])),
  ({ components }) =>
    components.map(({ foodId, grams, fluidShare }) => [foodId, grams, fluidShare]),
  (served, components) => ({
    ...served,
    isPreset: true,
    servings: 1,
    components: components.map(([foodId, grams, fluidShare]) => ({ foodId, grams, fluidShare })),
  }),
);
