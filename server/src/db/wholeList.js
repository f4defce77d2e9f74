/** A list too short to page, in the shape that every list has. */
export const wholeList = items => ({ items, nextCursor: null });
