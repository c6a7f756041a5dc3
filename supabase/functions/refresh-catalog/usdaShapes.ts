import { z } from "zod";

/** In the order they are imported. */
export const DATA_TYPES = ["Survey (FNDDS)", "SR Legacy", "Foundation"] as const;

const text = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => String(value ?? "").trim());
const figure = z.number().nullish();
const list = <Item extends z.ZodRawShape>(item: Item) =>
  z
    .array(z.object(item))
    .nullish()
    .transform((items) => items ?? []);

export const usdaFoodSchema = z.object({
  fdcId: z.number(),
  dataType: z.enum(DATA_TYPES),
  description: z.string(),
  commonNames: text,
  additionalDescriptions: text,
  foodCode: text,
  ndbNumber: text,
  foodCategory: text,
  foodNutrients: list({ nutrientNumber: text, value: figure }),
  foodMeasures: list({ disseminationText: text, gramWeight: figure, rank: figure }),
  finalFoodInputFoods: list({ srCode: text, gramWeight: figure, rank: figure }),
  foodAttributeTypes: list({ id: figure, foodAttributes: list({ name: text, value: text }) }),
});

export const usdaDetailsSchema = z.object({
  fdcId: z.number(),
  foodPortions: list({
    amount: figure,
    gramWeight: figure,
    sequenceNumber: figure,
    modifier: text,
    portionDescription: text,
    measureUnit: z.object({ name: text }).nullish(),
  }),
});

export type DataType = (typeof DATA_TYPES)[number];
export type UsdaFood = z.infer<typeof usdaFoodSchema>;
export type UsdaDetails = z.infer<typeof usdaDetailsSchema>;
