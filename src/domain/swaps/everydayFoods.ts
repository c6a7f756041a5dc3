/** By kind, then by lasting id, with the name people say. The likeliest stand-in of each kind is first. */
const EVERYDAY_FOODS = {
  // Starchy sides
  grain: {
    "fndds-56205008": "White rice",
    "fndds-56207160": "Couscous",
    "fndds-56205018": "Brown rice",
  },
  pasta: { "fndds-56130000": "Pasta" },
  potato: {
    "fndds-71103010": "Boiled potato, peeled",
    "fndds-71508001": "Baked potato",
    "fndds-73403010": "Baked sweet potato",
  },
  fries: { "fndds-71401030": "French fries" },
  peasOrCorn: { "fndds-75224022": "Green peas", "fndds-75216111": "Corn" },
  beans: { "fndds-41302020": "Chickpeas", "fndds-41102020": "Black beans" },

  // Bread
  bread: { "fndds-51101000": "White bread", "fndds-51300110": "Whole wheat bread" },
  roll: { "fndds-51154100": "Hamburger bun", "fndds-51153000": "Hard roll" },
  bagel: { "fndds-51186010": "English muffin", "fndds-51180010": "Bagel" },
  flatbread: {
    "fndds-52215100": "Corn tortilla",
    "fndds-52215200": "Flour tortilla",
    "fndds-51109100": "Pita bread",
  },
  pancake: { "fndds-55301000": "French toast", "fndds-55101000": "Pancakes" },

  // Cereal
  coldCereal: {
    "fndds-57134000": "Corn flakes",
    "fndds-57151000": "Crisp rice cereal",
    "fndds-57417000": "Shredded wheat",
  },
  hotCereal: { "fndds-56203056": "Oatmeal made with water", "fndds-56207016": "Cream of wheat" },

  // Fruit
  fruit: {
    "fndds-63101000": "Apple",
    "fndds-63137010": "Pear",
    "fndds-63135010": "Peach",
    "fndds-63123000": "Grapes",
    "fndds-61119010": "Orange",
    "fndds-63107010": "Banana",
  },
  berries: { "fndds-63203010": "Blueberries", "fndds-63223020": "Strawberries" },
  cutFruit: { "fndds-63141010": "Pineapple", "fndds-63149010": "Watermelon" },
  cannedFruit: { "fndds-63135110": "Canned peaches", "fndds-63101110": "Applesauce" },
  driedFruit: { "fndds-62109100": "Dried cranberries", "fndds-62125100": "Raisins" },

  // Vegetables
  saladLeaves: {
    "sr-11252": "Iceberg lettuce",
    "fndds-75113000": "Lettuce",
    "fndds-75103000": "Cabbage",
    "fndds-75114000": "Salad greens",
    "fndds-72125100": "Spinach",
  },
  saladVegetable: {
    "fndds-75111000": "Cucumber",
    "fndds-75122200": "Red pepper",
    "fndds-74101000": "Tomato",
    "fndds-63105010": "Avocado",
  },
  crunchyVegetable: { "fndds-73101010": "Raw carrots", "fndds-75109000": "Celery" },
  onion: { "fndds-75117020": "Onion" },
  cookedVegetable: {
    "sr-11053": "Boiled green beans",
    "sr-11136": "Boiled cauliflower",
    "fndds-73102211": "Cooked carrots",
    "fndds-72201211": "Broccoli",
  },
  cookedGreens: { "fndds-75211020": "Cooked cabbage", "sr-11234": "Boiled kale" },

  // Meat, fish and eggs
  poultry: {
    "fndds-24122131": "Baked chicken breast",
    "fndds-24152231": "Baked chicken thigh",
    "fndds-24201120": "Roast turkey",
  },
  redMeat: {
    "fndds-21401000": "Roast beef",
    "fndds-22400100": "Roast pork",
    "fndds-22101000": "Pork chop",
  },
  groundMeat: { "fndds-21500310": "Hamburger patty" },
  curedMeat: { "fndds-22311000": "Ham" },
  bacon: { "fndds-22600200": "Bacon" },
  fish: { "fndds-26158010": "Baked tilapia", "fndds-26137120": "Baked salmon" },
  shellfish: { "fndds-26319130": "Shrimp" },
  cannedFish: { "sr-15184": "Canned tuna, no salt added", "fndds-26155110": "Canned tuna" },
  egg: { "fndds-31103010": "Boiled egg", "fndds-32130020": "Scrambled egg" },
  eggWhite: { "fndds-31108110": "Egg whites" },
  tofu: { "sr-16126": "Firm tofu" },

  // Cheese
  cheese: { "fndds-14109010": "Swiss cheese", "fndds-14104100": "Cheddar" },
  softCheese: { "fndds-14103020": "Brie", "fndds-14301010": "Cream cheese" },
  curdCheese: { "fndds-14201500": "Ricotta", "fndds-14200100": "Cottage cheese" },

  // Milk
  milk: {
    "fndds-11112110": "2% milk",
    "fndds-11113000": "Skim milk",
    "fndds-11111000": "Whole milk",
  },
  plantMilk: {
    "fndds-11350020": "Unsweetened almond milk",
    "fndds-11360000": "Rice milk",
    "fndds-11320100": "Unsweetened soy milk",
  },
  yogurt: { "fndds-11411410": "Plain Greek yogurt", "fndds-42401100": "Coconut milk yogurt" },
  cream: { "fndds-12120100": "Half and half" },

  // Juice
  juice: {
    "fndds-64104010": "Apple juice",
    "sr-14242": "Cranberry juice cocktail",
    "fndds-61210000": "Orange juice",
  },

  // Other drinks
  coffee: { "fndds-92101000": "Black coffee" },
  tea: { "fndds-92302000": "Black tea", "fndds-92303010": "Green tea" },
  softDrink: { "fndds-92410610": "Ginger ale", "fndds-92410310": "Cola" },
  fruitDrink: { "fndds-92510955": "Lemonade" },
  water: { "fndds-92410250": "Flavored sparkling water", "fndds-94000100": "Water" },
  beer: { "fndds-93102000": "Light beer", "fndds-93101000": "Beer" },
  wine: { "fndds-93401020": "White wine", "fndds-93401010": "Red wine" },

  // Snacks
  saltySnack: {
    "fndds-54403010": "Air-popped popcorn",
    "fndds-54408030": "Unsalted pretzels",
    "fndds-54401075": "Tortilla chips",
    "fndds-71200100": "Potato chips",
  },
  cracker: { "fndds-54307000": "Matzo crackers", "fndds-54325000": "Saltines" },
  nuts: { "fndds-42112210": "Unsalted pecans", "fndds-42101130": "Unsalted almonds" },
  nutButter: { "fndds-42202010": "Lower-sodium peanut butter", "fndds-42202000": "Peanut butter" },

  // Desserts
  frozenDessert: {
    "fndds-13150000": "Sherbet",
    "fndds-63430150": "Sorbet",
    "fndds-91611000": "Popsicle",
    "fndds-13110100": "Vanilla ice cream",
  },
  pudding: { "fndds-91501010": "Gelatin dessert" },
  cake: { "fndds-53301000": "Apple pie", "fndds-53116000": "Pound cake" },
  cookie: { "fndds-53239000": "Shortbread", "fndds-53206000": "Chocolate chip cookie" },
  candy: { "fndds-91745010": "Gummy candy" },

  // Condiments
  butter: { "sr-1145": "Unsalted butter", "fndds-81100500": "Butter" },
  oil: { "fndds-82104000": "Olive oil" },
  dressing: { "sr-4135": "Oil and vinegar" },
  creamySauce: { "fndds-12310100": "Sour cream", "fndds-83107000": "Mayonnaise" },
  tableSauce: { "fndds-74401010": "Ketchup", "fndds-75506010": "Mustard" },
  salsa: { "fndds-74402110": "Pico de gallo" },
  soySauce: { "fndds-41420350": "Reduced-sodium soy sauce", "fndds-41420300": "Soy sauce" },
  sourSeasoning: { "fndds-61204010": "Lemon juice" },
  tomatoSauce: { "sr-43217": "Tomato sauce, no salt added" },
  syrup: { "fndds-91302010": "Honey", "fndds-91402000": "Jam" },
  sugar: { "fndds-91101010": "Sugar" },
} satisfies Record<string, Record<string, string>>;

export const EVERYDAY_FOOD_IDS: string[] = Object.values(EVERYDAY_FOODS).flatMap(Object.keys);
