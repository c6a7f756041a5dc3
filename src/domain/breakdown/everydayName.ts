/** Heads that USDA puts first and people say last: "Soup, tomato". */
const SAID_LAST =
  /^(soup|stew|sauce|gravy|cheese|oil|bread|flour|salad dressing|vinegar|beans|pie)$/;
/** Heads that people leave out: "Spices, paprika". */
const UNSAID = /^(beverages|fish|spices|nuts|seeds|crustaceans|mollusks|leavening agents|cereals)$/;
const NO_VARIETY = /^(nfs|ns |with|from|made|no |not |for )/;

/** A USDA description as it would be said in a sentence. */
export function everydayName(description: string): string {
  const [head = "", variety = ""] = description
    .toLowerCase()
    .replace(/ ?\(.*?\)| as ingredient.*/g, "")
    .split(/, ?/);
  if (variety === "" || NO_VARIETY.test(variety)) return head;
  if (UNSAID.test(head)) return variety;
  return SAID_LAST.test(head) ? `${variety} ${head}` : head;
}
