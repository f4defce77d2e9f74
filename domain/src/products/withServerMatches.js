/**
 * A till's own matches for a search, once the server's have come. Each keeps its place, so that no tile changes under a
 * finger, and takes the server's details. Those that only the server found come after them.
 */
export const withServerMatches = (own, fromServer) => {
  const byId = new Map([...own, ...fromServer].map(product => [product.id, product]));
  return [...byId.values()];
};
