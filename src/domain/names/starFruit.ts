const STAR_FRUIT = /\bstar[\s-]*fruit|carambol/i;

export const STAR_FRUIT_CAUTION =
  "The National Kidney Foundation cautions that star fruit holds a toxin that damaged kidneys cannot clear.";

export interface NamedWithParts {
  name: string;
  parts?: readonly NamedWithParts[];
}

/** By its own name or an ingredient's, whoever named it. */
export const holdsStarFruit = ({ name, parts = [] }: NamedWithParts): boolean =>
  STAR_FRUIT.test(name) || parts.some(holdsStarFruit);
