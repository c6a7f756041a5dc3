import { refreshCatalog } from "../scripts/lib/catalogRefresh";
import { TEST_PORTS, TEST_REFRESH_SECRET, testEmulator } from "../scripts/lib/testEmulator";
import { type Answer, serveStandIn } from "./standIn";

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

/** Can spoil or hold up the answer to any call. */
type Tamper = (answer: Answer, call: number) => Answer | Promise<Answer>;

const FOODS_PER_PAGE = 200;

/** Serves a made-up release as USDA would. Gives the function that stops it. */
export function serveRelease(
  release: Sketch[],
  tamper: Tamper = (answer) => answer,
): Promise<() => Promise<void>> {
  let calls = 0;
  return serveStandIn(TEST_PORTS.usda, (_, body) => {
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
}

/** Refreshes the test catalog from a made-up release; gives the closing line. */
export async function refreshFromRelease(
  release: Sketch[],
  { tamper, acceptsShrink }: { tamper?: Tamper; acceptsShrink?: boolean } = {},
): Promise<string | undefined> {
  const stop = await serveRelease(release, tamper);
  const lines: string[] = [];
  await refreshCatalog(testEmulator(), TEST_REFRESH_SECRET, (line) => lines.push(line), {
    acceptsShrink,
  }).finally(stop);
  return lines.at(-1);
}
