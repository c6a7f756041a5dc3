import { TEST_PORTS } from "../scripts/lib/testEmulator";
import { type Answer, serveStandIn } from "./standIn";
import { refreshTestCatalog } from "./usdaData";

interface Sketch {
  code: number;
  fdcId?: number;
  dataType?: string;
  name?: string;
  potassiumMg?: number;
  wweia?: number;
  portions?: Record<string, number>;
  /** Grams by ingredient code. */
  recipe?: Record<number, number>;
}

type UsdaRecord = { fdcId: number; dataType: string } & Record<string, unknown>;

/** A made-up food in the shape of USDA's search answer. */
export const usdaRecord = ({
  code,
  fdcId = code,
  dataType = "Survey (FNDDS)",
  name = `Food ${code}`,
  potassiumMg = 100,
  wweia = 6002,
  portions = { "1 cup": 200 },
  recipe = {},
}: Sketch): UsdaRecord => ({
  fdcId,
  dataType,
  description: name,
  [dataType === "Survey (FNDDS)" ? "foodCode" : "ndbNumber"]: code,
  foodNutrients: Object.entries({
    208: 50,
    203: 5,
    307: 10,
    306: potassiumMg,
    305: 20,
    255: 80,
  }).map(([nutrientNumber, value]) => ({ nutrientNumber, value })),
  foodMeasures: Object.entries(portions).map(([disseminationText, gramWeight], rank) => ({
    disseminationText,
    gramWeight,
    rank,
  })),
  finalFoodInputFoods: Object.entries(recipe).map(([srCode, gramWeight]) => ({
    srCode,
    gramWeight,
  })),
  foodAttributeTypes: [{ id: 999, foodAttributes: [{ value: String(wweia) }] }],
});

const FOODS_PER_PAGE = 2;

/** Refreshes the test catalog from a made-up release. `tamper` can spoil the answer to any call. */
export async function refreshFromRelease(
  release: Sketch[],
  tamper: (answer: Answer, call: number) => Answer = (answer) => answer,
): Promise<string> {
  let calls = 0;
  const stop = await serveStandIn(TEST_PORTS.usda, (_, body) => {
    const { dataType, pageNumber, fdcIds } = JSON.parse(body);
    const foodPortions = [{ amount: 1, gramWeight: 120, modifier: "medium" }];
    const hits = release.map(usdaRecord).filter((record) => dataType?.includes(record.dataType));
    const answer = fdcIds?.map((fdcId: number) => ({ fdcId, foodPortions })) ?? {
      totalHits: hits.length,
      totalPages: Math.ceil(hits.length / FOODS_PER_PAGE),
      foods: hits.slice((pageNumber - 1) * FOODS_PER_PAGE, pageNumber * FOODS_PER_PAGE),
    };
    return tamper([200, answer], ++calls);
  });
  return refreshTestCatalog().finally(stop);
}
