import { stem } from "./words";

const stems = (words: string): Set<string> => new Set(words.split(" ").map(stem));

/** Need not match when typed, and cost a name nothing. */
export const FILLER = stems("a an and or of the in on with w n to as for from made");

/** Say that a food is in its usual state. */
export const ORDINARY = stems(
  "nfs raw fresh plain regular cooked whole table tap brewed baked broiled boiled roasted drained prepared fluid 100% original",
);

/** Say that a food is not as people eat it, or is not the real thing. */
export const UNUSUAL = stems(
  "dry dried dehydrated powder powdered mix concentrate condensed unprepared uncooked unheated undiluted imitation substitute meatless dough ingredient pickled non",
);

/** USDA's filing heads: what follows is the food's real name, as in "Fish, salmon". */
export const FILING_HEAD =
  /^(beverages|alcoholic beverages?|fish|nuts|seeds|spices|crustaceans|mollusks|cheese|melons|squash|snacks|candies|cereals|soft drink|game meat|leavening agents|beef|pork)$/;

/** What people type beside a food's name, though USDA's plain food goes without it. */
export const INCIDENTAL = stems(
  "fresh plain regular homemade organic ripe small medium large one two three half some " +
    "g gram oz ml cup glass bowl mug slice piece can bottle tbsp tsp serving",
);

/** Everyday words and what USDA calls the same thing. A query is tried both ways. */
export const USDA_WORDING: [everyday: RegExp, usda: string][] = [
  [/\b(soda pop|soda|pop)\b/, "soft drink"],
  [/\bmac\b/, "macaroni"],
  [/\bmayo\b/, "mayonnaise"],
  [/\bdonut/, "doughnut"],
  [/\bveggies?\b/, "vegetable"],
  [/\bbbq\b/, "barbecue"],
  [/\boj\b/, "orange juice"],
  [/\bpb ?j\b/, "peanut butter jelly"],
  [/\bprawn/, "shrimp"],
  [/\bporridge\b/, "oatmeal"],
  [/\btoast\b/, "bread toasted"],
  [/\bburger/, "hamburger"],
  [/(\d)([a-z])/, "$1 $2"],
  [/\bdecaf\b/, "decaffeinated"],
  [/\b(sparkling|fizzy)\b/, "carbonated"],
  [/\bblack(?= coffee)/, "brewed"],
  [/^fries\b/, "french fries"],
  [/\b(spaghetti|penne|linguine|fettuccine)\b/, "pasta"],
  [/^ice (cubes?|chips)$/, "tap water"],
];
