/** How many things wait in each section, by its name. */
export const useSectionCounts = () => ({});
