/** Where USDA files a food, which people leave out: "Spices, paprika", "Restaurant, Chinese, fried rice". */
const FILING =
  /^(beverages|candies|cereals|crustaceans|fish(?!, white,)|game meat|leavening agents|melons|mollusks|nuts|seeds|snacks|spices|fast foods?(, pizza chain)?|restaurant, [^,]+|school lunch|\w+, cured), /;
const BRAND = /(?<=^|, )[A-Z']{4,}, /;
const ASIDE = / ?\(.*?\)|,? as ingredient.*/g;
/** Says how a food was treated, not which one it is. */
const TREATMENT =
  /^(nfs|ns|with|without|from|made|no|not|for|raw|fresh|cooked|canned|dried|frozen|\w+-based)\b/;
/** Heads that USDA puts first and people say last: "Soup, tomato". */
const SAID_LAST =
  /^(soup|stew|sauce|gravy|cheese|oil|bread|flour|salad dressing|vinegar|beans|pie)$/;
/** A part or a product, which is not the food that it is filed under. */
const DERIVED =
  /^(?:(egg), (white|yolk)|(\w+), (crumbs|stuffing|liver|gizzard|giblets)|(\w+) products, canned, (\w+))\b/;
const SHORT_PHRASE = /^(?!my |the )[a-z-]+( [a-z-]+){0,3}$/;

/** A USDA description as it would be said in a sentence. */
export function everydayName(description: string): string {
  const filed = description.replace(BRAND, "").toLowerCase().replace(ASIDE, "");
  const unfiled = filed.replace(FILING, "");
  const text = TREATMENT.test(unfiled) ? filed : unfiled;
  const derived = DERIVED.exec(text)?.slice(1).filter(Boolean);
  if (derived) return derived.join(" ");

  const [head = "", variety] = text.split(/, ?/);
  if (!variety || TREATMENT.test(variety) || !SAID_LAST.test(head)) return head;
  return head.split(" ").some((word) => variety.endsWith(word)) ? variety : `${variety} ${head}`;
}

/** Null where a short name would mislead: "Beef, rice, and vegetables" is not "the beef". */
export function everydayDishName(description: string): string | null {
  const [head = "", variety] = description.toLowerCase().split(/, ?/);
  const name = everydayName(description);
  const isWhole = !variety || TREATMENT.test(variety) || SAID_LAST.test(head);
  return isWhole && SHORT_PHRASE.test(name) ? name : null;
}
