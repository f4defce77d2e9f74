const isSame = (one, other) => {
  const [first, second] = [one, other].map(words => (words ?? '').toLowerCase().replace(/\s/g, ''));
  return first === second;
};

const ingredientOf = product => product.genericName ?? product.name;

/** What a pharmacist should notice before offering one product for another, if anything. */
export const substituteCaution = (ordered, substitute) => {
  if (!isSame(ingredientOf(ordered), ingredientOf(substitute))) {
    return 'otherIngredient';
  }
  const isLikeForLike =
    isSame(ordered.strength, substitute.strength) &&
    isSame(ordered.form, substitute.form) &&
    ordered.packSize === substitute.packSize;
  return isLikeForLike ? undefined : 'otherPack';
};
