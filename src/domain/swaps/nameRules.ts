import type { Kind } from "./kinds";

/** The first pattern that matches USDA's description in lower case decides. Null, like no match, is no kind. */
export type NameRules = [pattern: RegExp, kind: Kind | null][];

export const otherwise = (kind: Kind): NameRules[number] => [/./, kind];

const UNCOOKED_OR_TRIMMINGS =
  /(?<!from )\braw\b|separable fat|(seam|external|subcutaneous|intermuscular) fat|skin only|, skin \(|^(chicken|turkey),? (skin|feet)|rinds|cracklings|jerky|dried|bits|bones$|grease|rendered|salt pork|backfat/;

const PRESERVED_MEAT: NameRules = [
  [UNCOOKED_OR_TRIMMINGS, null],
  [/salad|spread|\bpate\b|and gravy/, null],
  [/canadian bacon/, "coldCut"],
  [/bacon|breakfast strips/, "bacon"],
  [/salami|bologna|pastrami|liverwurst|liver sausage|luncheon|pepperoni/, "coldCut"],
  [/sausage|wurst|furter|hot dog|wiener|kielbasa|chorizo|scrapple/, "sausage"],
  [/\bham\b(?!\))|cured|corned|\bdeli\b|chicken roll/, "coldCut"],
];

export const COLD_CUTS: NameRules = [
  ...PRESERVED_MEAT,
  [/meatball/, "groundMeat"],
  otherwise("coldCut"),
];

export const MEAT: NameRules = [
  ...PRESERVED_MEAT,
  [/^turkey/, "turkey"],
  [/^(chicken|poultry|duck|goose|cornish|quail|pheasant|dove)/, "chicken"],
  [/\bground\b|patt(y|ies)/, "groundMeat"],
  [/pork|^ribs/, "pork"],
  otherwise("beef"),
];

export const SEAFOOD: NameRules = [
  [/\braw\b|dried|caviar|\broe\b|anchov|^seafood sauce/, null],
  [/^(fish|salmon)/, "fish"],
  otherwise("shellfish"),
];

export const EGGS: NameRules = [
  [/\braw\b|dried|frozen|yolk|salad|casserole|souffle|benedict|rancheros/, null],
  [/^eggs?,? (white|substitute)/, "eggWhite"],
  otherwise("egg"),
];

export const DAIRY: NameRules = [
  [/^butter,/, "butter"],
  [
    /, dry(,|$)(?! reconstituted)|dried|evaporated|condensed|whipped|topping|human|used in cooking|^coconut cream|sticks|sauce|parfait/,
    null,
  ],
  [/^ice cream soda/, "milk"],
  [/ice cream|frozen/, "frozenDessert"],
  [/^sour |^cream, sour/, "creamySauce"],
  [/cottage|ricotta/, "curdCheese"],
  [/cream cheese|^cheese, (cream|neufchatel|brie|camembert|goat|feta|blue)|fresco/, "softCheese"],
  [/parmesan|romano|cotija|anejo/, "gratingCheese"],
  [/cheese|^queso/, "cheese"],
  [/^yogurt, liquid/, "milk"],
  [/^yogurt, (soy|coconut|almond)/, "plantYogurt"],
  [/^yogurt/, "yogurt"],
  [/^cream|creamer/, "cream"],
  [/non-dairy|^(soy|almond|rice|oat|coconut) milk/, "plantMilk"],
  [/milk|kefir|eggnog|cocoa/, "milk"],
];

export const LEGUMES_AND_NUTS: NameRules = [
  [/soy ?milk|^silk (?!.*(yogurt|creamer))/, "plantMilk"],
  [/yogurt/, "plantYogurt"],
  [/^soy sauce/, "soySauce"],
  [
    /flour|\bmeal\b|paste|protein|coconut|chestnut|sesame|tahini|flax|chia|acorn|ginkgo|lotus|bread(fruit|nut)|noodles|vermicelli|dessert|bits|spread|jelly|liquid from|koyadofu|fermented|chili|franks|yokan|adzuki.*sweetened|curd cheese|peanuts.*boiled/,
    null,
  ],
  [/\bbutter\b/, "nutButter"],
  [/^(nuts|seeds|peanuts)|^soybeans.*roasted/, "nuts"],
  [/tofu|soybean,? curd/, "tofu"],
  [/tempeh|meatless|veggie burger|^(?!.*beans).*vegetarian/, "meatless"],
  [/\braw\b|, dry\b/, null],
  [/bean|peas?\b|lentil/, "beans"],
];

export const GRAINS: NameRules = [
  [/^(?!.*\bcooked)|, dry\b/, null],
  [/pasta|noodle|macaroni|spaghetti/, "pasta"],
  [/^oat/, "hotCereal"],
  otherwise("grain"),
];

export const CEREALS: NameRules = [
  [/wheat germ/, null],
  [/ready-to-eat/, "coldCereal"],
  [/\b(cooked|prepared)\b/, "hotCereal"],
];

export const BAKED: NameRules = [
  [
    /(?<!sour |from refrigerated )\bdough\b(?!.*\bbaked)|crust\b|shell|crumbs|crouton|stuffing|leavening|wrapper|cones|^cracker, meal|puff pastry|dumpling|coating for|rice paper|^noodles/,
    null,
  ],
  [/^(cookie|archway)|graham|animal|cookies|wafers/, "cookie"],
  [/pancake|waffle|french toast/, "pancake"],
  [/cracker/, "cracker"],
  [/bagel|english muffin|muffins?, english|biscuit(?!-type)|^croissants?(, butter)?$/, "bagel"],
  [/tortilla|\b(pita|naan|chapp?att?i|paratha)\b/, "flatbread"],
  [/corn ?bread|johnnycake/, "bread"],
  [
    /cake|^pie|pastr|doughnut|muffin|scone|strudel|^tart|dulce|sweet roll|^roll, sweet|cinnamon (bun|roll)|croissant|^bread, (banana|nut|pumpkin|fruit|zucchini)/,
    "cake",
  ],
  [/\brolls?\b|breadsticks/, "roll"],
  [/bread\b|focaccia|brioche/, "bread"],
];

export const SNACKS: NameRules = [
  [/\bbars?\b|granola|squares/, "snackBar"],
  [/jerky|beef stick|leather|fruit roll|candy|(chocolate|yogurt)[ -]co|confectioner/, null],
  [/pretzels, soft/, "bagel"],
  [/trail mix/, "nuts"],
  [/cracker|cakes?\b/, "cracker"],
  otherwise("saltySnack"),
];

export const SWEETS: NameRules = [
  [/^candies|^chocolate, /, "candy"],
  [/^(ice cream|frozen|sherbet)/, "frozenDessert"],
  [/^(pudding|flan|egg custard|gelatin dessert)/, "pudding"],
  [/^[^,]*(syrup|jam|jell|marmalade|molasses|honey|fruit butter|hazelnut spread)/, "syrup"],
];

export const FRUIT: NameRules = [
  [/^olives/, "pickle"],
  [
    /^(lemon|lime)|^\w+ peel|candied|maraschino|filling|dressing|pickled|relish|chocolate|^cranberry sauce|^tamarinds?(,|$)|puree|juice concentrate|^(rhubarb|plantains|breadfruit|quinces).*raw/,
    null,
  ],
  [/^avocado/, "rawVegetable"],
  [/^(plantain|breadfruit)/, "potato"],
  [/^[^,]*(juice|nectar\b)/, "juice"],
  [/stewed|canned|sauce|\bcooked|baked/, "cannedFruit"],
  [/dried|^(raisins|dates)/, "driedFruit"],
  [/berries|cherries/, "berries"],
  [/melon|cantaloupe|pineapple|mango|papaya|salad/, "cutFruit"],
  otherwise("fruit"),
];

const LEAVES = /lettuce|spinach|greens|kale|collards|chard|cabbage|cress|escarole|leaves/.source;
const COOKED =
  /\b(cooked|canned|boiled|baked|steamed|sauteed|fried|grilled|microwaved|creamed|from frozen)\b/
    .source;

export const VEGETABLES: NameRules = [
  [/^[^,]*juice/, "juice"],
  [/^(catsup|ketchup)/, "salsa"],
  [/^tomato (sauce|products, canned, (sauce|puree))|^tomatoes.*(canned|cooked)/, "tomatoSauce"],
  // Seasonings, and what is already a dish.
  [
    /(?<!from )dried|flour|paste|relish|garlic|ginger|onions?,|leeks|shallot|seaweed|\bhot\b|chil[ei]|jalape|serrano|coriander|pimento|grape leaves|caesar|salad,? with|with ham|pancake|lefse|stuffed|\bmix\b|pudding|souffle/,
    null,
  ],
  [/pickle|sauerkraut|kimchi/, "pickle"],
  [new RegExp(`^(?=.*${COOKED}).*(${LEAVES})`), "cookedGreens"],
  [
    /lettuce|^(spinach|mixed salad|kale|cabbage|(water)?cress|arugula|radicchio|endive)/,
    "saladLeaves",
  ],
  [
    /^(?!.*\braw\b).*(potato|\byam\b|plantain|cassava|yuca|taro(?! shoots)|breadfruit|fufu)/,
    "potato",
  ],
  [/^(?!.*\braw\b)(lima beans|blackeyed|cowpeas|edamame|soybeans|pigeonpeas)/, "beans"],
  [/^(?!.*\braw\b)(corn\b|green peas|peas(, green| and)|succotash)/, "peasOrCorn"],
  [new RegExp(COOKED), "cookedVegetable"],
  // Any other raw vegetable is on its way to the pot.
  [
    /^(tomato(es)?,|avocado|cucumber|pepper|carrot|celery|radish|broccoli(?! raab)|cauliflower|jicama|yambean|fennel|kohlrabi|snowpeas|raw vegetable)/,
    "rawVegetable",
  ],
];

export const DRINKS: NameRules = [
  [/liqueur|cooking|non-?alcoholic|wine, rice/, null],
  [/^alcoholic.*beer/, "beer"],
  [/^alcoholic.*wine/, "wine"],
  [/^alcoholic|nutrition|supplement|protein|ensure|whiskey|cocktail mix/, null],
  [/coffee/, "coffee"],
  [/\btea\b/, "tea"],
  [/(almond|rice|oat|coconut) milk/, "plantMilk"],
  [/milk|shake|cocoa/, "milk"],
  [/\bdiet\b|low calorie|sugar.free|\bzero\b/, "dietDrink"],
  [/(?<!non-)carbonated|energy|cola\b/, "softDrink"],
  [/juice cocktail/, "juice"],
  [/juice|drink|ade\b|punch|coconut water/, "fruitDrink"],
];

export const CONDIMENTS: NameRules = [
  [/^(soy|teriyaki|fish|oyster|hoisin) sauce|^sauce, (teriyaki|fish|oyster|hoisin)/, "soySauce"],
  [/^spaghetti sauce(?! with (meat|poultry|seafood))|^sauce, (pasta|pizza)/, "tomatoSauce"],
  [/mayonnaise|tartar|^sandwich spread/, "mayonnaise"],
  [/dressing/, "dressing"],
  [/^oil,|^[^,]* oil$/, "oil"],
  [/^(lemon|lime) juice/, "lemon"],
  [
    /^(chipotle|onion|ranch|spinach|vegetable|cheese|tzatziki) dip|^dip, nfs|con queso/,
    "creamySauce",
  ],
  [/salsa|^ketchup|^guacamole|^(taco|tomato chili) sauce/, "salsa"],
  [/^(butter,|margarine|table fat)(?!.*(shortening|industrial))/, "butter"],
];
