import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

export interface Random {
  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number;
  /** Returns true in `percentage` of 100 calls. */
  drawBoolean(percentage: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
  /** Draws each item in proportion to its integer weight. */
  drawWeighted<Item>(weights: readonly (readonly [Item, number])[]): Item;
  drawId(): string;
}

/** The same `seed` gives the same sequence in Node and in the browser. */
export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const drawInteger = (min: number, max: number) => uniformInt(generator, min, max);
  const drawHex = (length: number) =>
    Array.from({ length }, () => drawInteger(0, 15).toString(16)).join("");

  function drawItem<Item>(items: readonly Item[]): Item {
    const item = items[drawInteger(0, items.length - 1)];
    if (item === undefined) throw new Error("items must not be empty");
    return item;
  }

  return {
    drawInteger,
    drawBoolean: (percentage) => drawInteger(1, 100) <= percentage,
    drawItem,
    drawWeighted: (weights) =>
      drawItem(weights.flatMap(([item, weight]) => Array.from({ length: weight }, () => item))),
    // As long as a UUID, so that a stored sample round has the size of a real one.
    drawId: () => [8, 4, 4, 4, 12].map(drawHex).join("-"),
  };
}
