let handlersByFact = {};

/** Takes the table in features/factHandlers.js. */
export const handleFacts = table => {
  handlersByFact = table;
};

/** Tells the areas above of something that has happened. Their handlers run in turn, in the caller's transaction. */
export const announce = async (fact, details) => {
  if (!handlersByFact[fact]) {
    throw new Error(`Nothing handles ${fact}. Is features/factHandlers.js loaded?`);
  }
  for (const handle of handlersByFact[fact]) {
    await handle(details);
  }
};
