/** A repeatable stream of random choices, so that every demo and benchmark holds the same data. */
export const createRandom = seed => {
  let state = seed;
  // Park and Miller's generator.
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const between = (least, most) => least + Math.floor(next() * (most - least + 1));

  return { next, between, pick: items => items[between(0, items.length - 1)] };
};
