/** The kinds of party with whom a pharmacy keeps a balance, and the modules whose staff see it. */
export const PARTIES = {
  supplier: { modules: ['procurement'] },
};
