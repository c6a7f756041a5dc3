import { maxBy, partition, uniqBy } from "es-toolkit";
import { byScore, type Hit, lackedWords, lackOf, type SearchOptions } from "./hits";

/** Asking `prefers` is slow, and a food further down is seldom the one meant. */
const MOST_TO_ASK = 8;
const WHOLE_NAME_FIT = -100;

/** The foods that match as well as the best one, whether or not they are its usual kind. */
const equalsOf = (lists: Hit[][], best: Hit): Hit[] =>
  lists
    .filter(([first]) => first?.reading.name === best.reading.name)
    .flat()
    .filter(
      ({ fitsAsWell, isNamed, food }) =>
        fitsAsWell && isNamed === best.isNamed && food.foodGroup === best.food.foodGroup,
    );

/** No word is let go from what is a food's whole name: a Big Mac is not a big macaroni. */
function bestOf(firsts: Hit[]): Hit | undefined {
  const best = maxBy(firsts, ({ score }) => score);
  if (!best || lackedWords(best).length === 0) return best;
  const isWholeName = (hit: Hit): boolean =>
    hit.reading.kind === "typed" && hit.fit > WHOLE_NAME_FIT && lackedWords(hit).length === 0;
  return firsts.find(isWholeName) ?? best;
}

/** Merges the hits of each reading, best first. A food may come more than once. */
export function inOrder(lists: Hit[][], { familiar, prefers }: SearchOptions): Hit[] {
  const best = bestOf(lists.flatMap((hits) => hits.slice(0, 1)));
  if (!best) return [];
  const lack = lackOf(best);
  const fitting = lists.filter(
    ([first]) => first && lackOf(first) <= lack && (first.isNamed || !best.isNamed),
  );
  const hits = fitting.length > 1 ? fitting.flat().sort(byScore) : fitting.flat();

  const [known, others] = partition(equalsOf(fitting, best), ({ food }) => familiar?.has(food.id));
  const equals = uniqBy([...known, best, ...others.slice(0, MOST_TO_ASK)], ({ food }) => food);
  const first =
    (prefers && equals.find(({ food }) => prefers(food.id, best.food.id))) ?? known[0] ?? best;

  // The user's own come first, unless they only mention a food that the catalog has by that name.
  const own = lists.flatMap((each) => each.filter((hit) => hit.food.isOwn && lackOf(hit) <= lack));
  const isExact = first.isNamed && lack === 0 && ["typed", "same"].includes(first.reading.kind);
  const [before, after] = partition(own, ({ isNamed }) => isNamed || !isExact);
  return [...before, first, ...after, ...known, ...hits];
}
