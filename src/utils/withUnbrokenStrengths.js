const NUMBER_AND_UNIT = /(\d) (?=[a-zµ%]{1,3}(?![a-zà-ÿ]))/gi;

/** A product's label in which "500 mg" cannot be split over two lines. */
export const withUnbrokenStrengths = label => label.replace(NUMBER_AND_UNIT, '$1\u00a0');
