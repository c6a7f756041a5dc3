import { writeFileSync } from "node:fs";
import { omit, sortBy, uniqBy } from "es-toolkit";
import { main } from "./lib/commands";
import { startLocalProject } from "./lib/localProject";
import { projectIn, readSettings } from "./lib/settings";

const FOOD_FDC_IDS = [
  171477, 170093, 169141, 171265, 175219, 174612, 2709215, 2709216, 2709224, 2709275, 2709283,
  2709237, 2709171, 2709249, 2709254, 2709260, 2709270, 2709226, 2709212, 2709223, 2709719, 2709660,
  2709784, 2709789, 2709795, 2709777, 2709643, 2709614, 2709773, 2709778, 2709793, 2709801, 2709910,
  2709960, 2709834, 2709610, 2709699, 2709492, 2709461, 2707598, 2707709, 2707684, 2707698, 2707823,
  2708408, 2708414, 2708357, 2708453, 2708167, 2708219, 2709422, 2707154, 2705855, 2705824, 2705866,
  2705887, 2705878, 2706104, 2706286, 2706311, 2706241, 2706363, 2707359, 2707423, 2707537, 2707489,
  2705709, 2705747, 2705760, 170886, 2710154, 2710186, 2710204, 2709733, 2710085, 2707442, 2710281,
  2710301, 173468, 2710258, 2705386, 2705388, 2705409, 2710375, 2710488, 2710707, 2709186, 2709320,
  171903, 2710541, 2710555, 2710616, 2710688, 2705630, 2710310, 2710320, 2707909,
];
const MEAL_FDC_IDS = [
  2705801, 2706375, 2706499, 2706592, 2706743, 2706828, 2707201, 2708304, 2708383, 2708811, 2709149,
];
const SET_ON_PUBLISHING = [
  "source",
  "owner_id",
  "is_preset",
  "servings",
  "serving_unit",
  "catalog_version",
  "updated_at",
  "deleted_at",
  "rev",
];

interface Row extends Record<string, unknown> {
  id: string;
  components?: { foodId: string }[];
}

function batchOf(rows: Row[]): string {
  const lines = sortBy(
    uniqBy(rows, ({ id }) => id),
    ["id"],
  ).map((row) => JSON.stringify(omit(row, SET_ON_PUBLISHING)));
  return `$json\${"rows": [\n${lines.join(",\n")}\n]}$json$`;
}

main(async () => {
  const settings = readSettings();
  const { url, key } = projectIn(settings) ?? (await startLocalProject(settings));

  async function rowsWhere(
    table: string,
    column: string,
    values: (string | number)[],
  ): Promise<Row[]> {
    const wanted = [...new Set(values)];
    const response = await fetch(`${url}/rest/v1/${table}?${column}=in.(${wanted.join(",")})`, {
      headers: { apikey: key },
    });
    const rows: Row[] = await response.json();
    const missing = wanted.filter((value) => !rows.some((row) => row[column] === value));
    if (missing.length > 0)
      throw new Error(`The catalog has no ${table} with ${column} ${missing.join(", ")}.`);
    return rows;
  }

  const meals = await rowsWhere("meals", "fdc_id", MEAL_FDC_IDS);
  const foods = [
    ...(await rowsWhere("foods", "fdc_id", [...FOOD_FDC_IDS, ...MEAL_FDC_IDS])),
    ...(await rowsWhere(
      "foods",
      "id",
      meals.flatMap(({ components = [] }) => components.map(({ foodId }) => foodId)),
    )),
  ];
  writeFileSync(
    "supabase/seed.sql",
    `-- The starter list, written by \`npm run catalog:starter\`.
-- Figures: U.S. Department of Agriculture, Agricultural Research Service, FoodData Central (public domain).
select public.publish_foods(${batchOf(foods)}, 1, true);

select public.publish_meals(${batchOf(meals)}, 1);
`,
  );
});
