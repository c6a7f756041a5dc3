import { z } from "zod";
import { type Food, foodSchema, type Meal } from "@/domain/foods/food";
import { NUTRIENT_KEYS, perNutrient } from "@/domain/nutrients/nutrientTable";
import type { Portion } from "@shared/foodShapes";

/** The catalog is cached as tuples, with each chunk's portion labels written once: a quarter of the size of rows. */
export interface ChunkFormat<Item> {
  encode(items: Item[]): unknown;
  schema: z.ZodType<Item[]>;
}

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
const FLAG = { drink: 1, servingIsNoPortion: 2 };

function chunkFormat<Item extends Food | Meal, Rest>(
  restSchema: z.ZodType<Rest>,
  restOf: (item: Item) => Rest,
  itemOf: (served: Served, rest: Rest) => Item,
): ChunkFormat<Item> {
  const rowSchema = z.tuple([
    text,
    number.nullable(),
    text,
    number,
    z.array(number),
    restSchema,
    number,
    text.optional(),
  ]);
  return {
    encode(items) {
      const labels = new Map<string, number>();
      const pairOf = ({ label, grams }: Portion): number[] => {
        const index = labels.get(label) ?? labels.size;
        labels.set(label, index);
        return [index, grams];
      };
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
          restOf(item),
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
          );
        }),
      ),
  };
}

export const FOOD_CHUNKS = chunkFormat<Food, [string, number, (number | null)[]]>(
  z.tuple([text, number, z.array(number.nullable()).length(NUTRIENT_KEYS.length)]),
  ({ aliases, foodGroup, per100 }) => [
    aliases,
    FOOD_GROUPS.indexOf(foodGroup),
    NUTRIENT_KEYS.map((key) => per100[key]),
  ],
  (served, [aliases, group, values]) => ({
    ...served,
    source: "usda",
    servingUnit: "g",
    aliases,
    foodGroup: FOOD_GROUPS[group] ?? "plain",
    per100: perNutrient((key) => values[NUTRIENT_KEYS.indexOf(key)] ?? null),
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
