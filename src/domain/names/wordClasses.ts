/** Matches a whole clause. The alternatives are separated by commas. */
const oneOf = (alternatives: string): RegExp =>
  new RegExp(`^(?:${alternatives.trim().split(/,\s+/).join("|")})$`);

/** Where a food is sold or shelved. What follows names it: "Fish, salmon". */
export const SHELF = oneOf(`fish, nuts, seeds, melons?, fast foods?, pizza chain, 
  school lunch, alcoholic beverage, frozen novelties, desserts,
  toppings, ice (cream )?type, juice type, distilled, sweeteners?, tabletop`);

/** What USDA puts first and people say last: "Soup, tomato". */
export const SAID_LAST = oneOf(`soup, stew, sauce, gravy, dip, cheese, oil, fat, bread, flour,
  salad dressing, vinegar, beans, pie, cake, cookies?, crackers, muffins?, rolls?, bagels?,
  puddings?, syrups?, sugars?, ice creams?, frostings?, wine, tortillas?, noodles, lettuce, squash,
  mushrooms?, pickles, sausage, cream, cand(y|ies), cereals?, coffee, soft drink, burrito, taco,
  pizza, tomato, potato(es)?, peppers?, water, juice, carbonated (beverage|drink)`);

/** Kinds that need no head: nobody says "broth soup". */
export const STANDS_ALONE = oneOf(`(.* )?(broth|bouillon|stock|chowder|bisque|gumbo|bun|fries),
  (.* )?(salsa|mayonnaise|dressing|grits|soda|latte|mocha), ramen noodles, pho, naan, cornbread,
  brownies?, cheesecake, coffeecake, half and half, arugula, zucchini, granola, oats, farina, fudge,
  (milk|dark|white|semisweet) chocolate, caramels, marshmallows?, gum ?drops, peanut brittle, licorice, espresso, cappuccino,
  macchiato, cola, ginger ale, root beer, hash browns, club soda, tonic water, graham crackers`);

/** A cut, a part or a product, which is not the whole food that it is filed under. */
export const CUT =
  /^(?!with|no |made|and |or |from )(?:[a-z-]+ ){0,3}?(breast|thigh|drumstick|wing|steak|chop|roast|ribs|spareribs|brisket|tenderloin|patty|liver|kidney|heart|tongue|brain|tripe|gizzard|giblets|feet|sprouts|leaves|greens|tops|crumbs|stuffing)s?$|^(fat|skin|yolk|juice|oil|peel)(?: only)?$|^(?:external|seam|subcutaneous|intermuscular) (fat)$/;

/** A cured meat is known by its own name: "Pork, cured, ham". */
export const CURED_MEAT = /^(ham|bacon|salt pork|corned beef|pastrami)\b/;

/** Says how a food was treated or packed, not which kind it is. */
export const TREATMENT =
  /^(with|without|from|made|no|not|non|for|in|and|or|other|raw|fresh|cooked|canned|dried|dry|frozen|plain|regular|light|lite|diet|low|lowfat|reduced|fat free|sugar free|ready|prepared|home|commercial|industrial|household|restaurant|school|bottled|table|flesh|mature|pasteurized|liquid|tap|brewed|granulated|ripe|\w+-based)\b/;

/** Worth saying before any food, since it changes what is in it. */
export const PREPARATION =
  /^(baked|fried|roasted|grilled|(hard-)?boiled|poached|scrambled|mashed|smoked|pickled|canned|(sun-)?dried|dehydrated|iced|instant|evaporated|condensed|powdered|sprouted)(?=$| (or|with|no|in) )/;

/** Other foods are boiled as a matter of course. */
export const BOILED_BY_CHOICE = /\b(egg|potato)/;

/** Another food in the dish: "Rice, with gravy". */
export const ADDITION =
  /^with (?!added|salt|skin|peel|bone|calcium|ca prop|vitamin|iron|oil|olive oil)/;

/** Without it the name would be another food's. */
export const LIKENESS = oneOf(`meatless, vegetarian, imitation, non-?alcoholic, non-?dairy`);

/** Kinds that are said before any food: "white rice", "Greek yogurt". */
export const KIND = oneOf(`white, brown, wild, red, green, black, yellow, greek, herbal, ground,
  whole[ -](wheat|grain), chocolate, vanilla, chinese, asian, mixed, turkey`);

export const KIND_OF_MILK = oneOf(`whole, reduced fat, low ?fat, fat free, nonfat, chocolate, goat,
  sheep, human`);

export const PROPER_WORD =
  /\b(alfredo|american|asian|big mac|boston|brussels|caesar|canadian|chinese|cuban|danish|english|french|german|greek|irish|italian|japanese|korean|manhattan|mexican|monterey|new england|polish|puerto rican|quarter pounder|russian|spanish|swedish|swiss|thai|turkish|whopper( jr)?)\b/g;
