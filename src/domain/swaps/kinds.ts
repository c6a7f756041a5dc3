import { without } from "es-toolkit";

/** Its type keeps every stand-in inside the group. */
const group = <Member extends string>(
  nearKinds: Record<Member, NoInfer<Member>[]>,
): Record<Member, Member[]> => nearKinds;

/** The places on the plate. Each kind of food names the kinds that can stand in for it, nearest first. */
export const GROUPS = {
  starchySide: group({
    grain: ["grain", "pasta"],
    pasta: ["pasta", "grain", "riceNoodles"],
    riceNoodles: ["riceNoodles"],
    potato: ["grain", "pasta", "potato"],
    friedPotato: ["potato", "grain", "pasta"],
  }),
  bread: group({
    bread: ["bread", "bagel", "flatbread"],
    roll: ["roll", "bread", "flatbread"],
    bagel: ["bagel", "bread"],
    flatbread: ["flatbread", "bread"],
    pancake: ["pancake", "bagel"],
  }),
  cereal: group({ coldCereal: ["coldCereal"], hotCereal: ["hotCereal"] }),
  fruit: group({
    fruit: ["fruit", "berries", "cutFruit"],
    berries: ["berries", "fruit"],
    cutFruit: ["cutFruit", "berries", "fruit"],
    cannedFruit: ["cannedFruit", "fruit"],
    driedFruit: ["driedFruit"],
  }),
  vegetable: group({
    saladLeaves: ["saladLeaves"],
    rawVegetable: ["rawVegetable"],
    pickle: ["rawVegetable"],
    cookedVegetable: ["cookedVegetable", "cookedGreens"],
    cookedGreens: ["cookedGreens", "cookedVegetable"],
    peasOrCorn: ["peasOrCorn", "cookedVegetable"],
    beans: ["beans", "peasOrCorn"],
  }),
  meatFishOrEgg: group({
    chicken: ["chicken", "turkey", "fish", "tofu"],
    turkey: ["turkey", "chicken", "tofu"],
    beef: ["beef", "chicken", "groundMeat", "tofu"],
    pork: ["pork", "turkey", "chicken", "tofu"],
    groundMeat: ["groundMeat", "chicken", "tofu"],
    coldCut: ["turkey", "beef", "pork", "chicken", "egg"],
    bacon: ["pork", "groundMeat", "egg"],
    sausage: ["groundMeat", "chicken"],
    fish: ["fish", "shellfish", "chicken"],
    shellfish: ["shellfish", "fish", "chicken"],
    egg: ["egg", "eggWhite"],
    eggWhite: ["eggWhite"],
    meatless: ["tofu"],
    tofu: [],
  }),
  cheese: group({
    cheese: ["cheese", "softCheese"],
    gratingCheese: ["cheese"],
    softCheese: ["softCheese", "curdCheese"],
    curdCheese: ["curdCheese"],
  }),
  milk: group({
    milk: ["milk", "plantMilk"],
    plantMilk: ["plantMilk"],
    cream: ["cream", "milk", "plantMilk"],
    yogurt: ["yogurt", "plantYogurt"],
    plantYogurt: ["plantYogurt"],
  }),
  juice: group({ juice: ["juice"] }),
  otherDrink: group({
    coffee: ["coffee", "tea"],
    tea: ["tea"],
    softDrink: ["softDrink", "fruitDrink", "water"],
    fruitDrink: ["fruitDrink", "water"],
    // Whoever chose a drink without sugar is offered none with it.
    dietDrink: ["water"],
    water: [],
    beer: ["beer"],
    wine: ["wine"],
  }),
  snack: group({
    saltySnack: ["saltySnack", "cracker"],
    cracker: ["cracker", "saltySnack"],
    snackBar: ["saltySnack", "cracker"],
    nuts: ["nuts", "saltySnack"],
    nutButter: ["nutButter"],
  }),
  dessert: group({
    frozenDessert: ["frozenDessert"],
    pudding: ["pudding"],
    cake: ["cake", "cookie"],
    cookie: ["cookie"],
    candy: ["candy", "cookie"],
  }),
  condiment: group({
    butter: ["butter", "oil"],
    oil: [],
    dressing: ["dressing", "lemon"],
    creamySauce: ["creamySauce"],
    mayonnaise: ["creamySauce", "dressing"],
    salsa: ["salsa"],
    soySauce: ["soySauce", "lemon"],
    lemon: [],
    tomatoSauce: ["tomatoSauce"],
    syrup: ["syrup"],
  }),
};

type Groups = typeof GROUPS;

export type Kind = { [Group in keyof Groups]: keyof Groups[Group] }[keyof Groups];

export const NEAR_KINDS: Record<Kind, Kind[]> = Object.assign({}, ...Object.values(GROUPS));

/** An egg can take the place of meat on a plate, but not of the slices in a sandwich. */
export const NEAR_KINDS_AS_SERVED: Record<Kind, Kind[]> = {
  ...NEAR_KINDS,
  coldCut: without(NEAR_KINDS.coldCut, "egg"),
  bacon: without(NEAR_KINDS.bacon, "egg"),
};

/** A cooked dish takes fewer stand-ins: no cucumber for a stew's tomato, no pasta in a rice pudding. */
export const NEAR_KINDS_IN_COOKING: Partial<Record<Kind, Kind[]>> = {
  ...GROUPS.meatFishOrEgg,
  ...GROUPS.cheese,
  ...GROUPS.milk,
  cheese: ["cheese", "curdCheese"],
  coldCut: ["pork", "chicken", "groundMeat"],
  bacon: ["pork"],
  fish: ["fish", "shellfish"],
  shellfish: ["shellfish", "fish"],
  chicken: ["chicken", "turkey", "tofu"],
  grain: ["grain"],
  pasta: ["pasta"],
  bread: ["bread"],
  flatbread: ["flatbread"],
  driedFruit: ["driedFruit"],
  cookedGreens: ["cookedGreens"],
  beans: ["beans"],
  nuts: ["nuts"],
  butter: ["butter"],
  soySauce: ["soySauce"],
  tomatoSauce: ["tomatoSauce"],
};

/** These are as hard to replace in a cold dish: no bread around a burrito, no pretzels in a salad. */
export const BOUND_TO_THEIR_DISH: Kind[] = [
  "flatbread",
  "beans",
  "peasOrCorn",
  "nuts",
  "saltySnack",
  "friedPotato",
];
