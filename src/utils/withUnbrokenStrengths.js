const NUMBER_AND_UNIT = /(\d) (?=(?:[mµ]?g|mcg|m?l|iu|ui|units\/\w+|%)(?![a-zà-ÿ’']))/gi;

/** A text in which "500 mg" cannot be split over two lines. */
export const withUnbrokenStrengths = text => text.replace(NUMBER_AND_UNIT, '$1\u00a0');
