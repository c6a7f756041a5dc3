import { stemsOf } from "@/domain/search/words";

// What the words of a USDA description say about the food.

/** Need not match when typed, and cost a name nothing. */
export const FILLER = stemsOf("a an and or of the in on with w n to as for from made some my");

/** The food is in its usual state. */
export const ORDINARY = stemsOf(`
  raw fresh plain regular cooked whole table tap brewed baked broiled boiled roasted steamed drained
  prepared fluid 100% original ripe enriched ready serve eat flesh mature common no_added_fat type
  commercial commercially domesticated solids eaten standard classic based`);

/** A version of the food that people ask for by name when they mean it. */
export const ALTERED = stemsOf(`
  sweetened presweetened candied glazed honey coated breaded fried fries smoked stuffed creamed
  flavored diet light lite decaffeinated no_fat no_sugar no_gluten nonalcoholic school fortified
  frosted instant evaporated malted human syrup imported vegetarian solution calorie leaves plus`);

/** Kept in a can or a freezer, which fresh food comes before. */
export const PRESERVED = stemsOf("canned frozen salted with_salt bottled");

/** Not as people eat it, not the real thing, or with far other minerals. */
export const UNUSUAL = stemsOf(`
  dry dried dehydrated powder powdered mix concentrate condensed unprepared uncooked unheated
  undiluted no_reconstituted imitation substitute meatless dough ingredient pickled low_sodium no_salt
  industrial sprouted giblets mechanically`);

/** Vegetables that are seldom eaten raw, by the start of their description. */
export const EATEN_COOKED =
  /^((sweet )?potato|corn,|green beans|beans, snap|(green )?peas, (?!edible)|asparagus|brussels|eggplant|okra|collards|(mustard|turnip) greens|rutabaga|beets|turnip|parsnip|squash, winter|winter squash|succotash|yam,)/i;

/** After another word these only name its class: a kiwi fruit is a kiwi. */
export const CLASS_WORDS = stemsOf("fruit melon lettuce root bulb weed candy grain groats meat");

/** A name with the first word also answers to the others. */
export const IMPLIED = new Map(
  Object.entries({
    raw: "fresh uncooked",
    dry: "dried uncooked",
    dried: "dry",
    baked: "cooked roasted roast",
    roasted: "cooked baked roast",
    rotisserie: "cooked roasted roast",
    broiled: "cooked grilled",
    grilled: "cooked broiled barbecued blackened charred seared",
    boiled: "cooked",
    steamed: "cooked",
    stewed: "cooked boiled braised poached",
    braised: "cooked stewed",
    salted: "with_salt",
    with_salt: "salted",
    toasted: "toast",
    reduced_fat: "low_fat light lite",
    low_fat: "reduced_fat light lite",
    light: "lite low_fat reduced_fat",
    diet: "no_sugar",
    no_sugar: "diet",
    unsweetened: "no_sugar",
    meatless: "vegetarian no_meat",
    no_meat: "vegetarian meatless",
  }).flatMap(([word, others]) => [...stemsOf(word)].map((term) => [term, [...stemsOf(others)]])),
);

/** USDA's filing heads: what follows is the food's real name, as in "Fish, salmon". */
export const FILING_HEADS = new Set(
  `beverages, alcoholic beverage, alcoholic beverages, fish, nuts, seeds, spices, crustaceans,
  mollusks, melons, squash, snacks, candies, cereals, game meat, leavening agents, beef, pork,
  desserts, soft drink, cereal`.split(/,\s+/),
);
