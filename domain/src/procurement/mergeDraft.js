const lineIn = (draft, productId) => draft.lines.find(line => line.productId === productId);

const termsOf = line => line && `${line.qty} at ${line.unitCost}`;

/** Joins two edits of the draft `seen`. What `stored` changed prevails, so that it gets seen, and the rest stays as `typed`. */
export const mergeDraft = ({ seen, stored, typed }) => {
  const field = name => (stored[name] === seen[name] ? typed : stored)[name];
  const line = productId => {
    const isAsSeen = termsOf(lineIn(stored, productId)) === termsOf(lineIn(seen, productId));
    return lineIn(isAsSeen ? typed : stored, productId) ?? [];
  };
  const productIds = new Set([...typed.lines, ...stored.lines].map(({ productId }) => productId));

  return {
    ...stored,
    supplierId: field('supplierId'),
    note: field('note'),
    lines: [...productIds].flatMap(line),
  };
};
