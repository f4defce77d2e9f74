/** A route's `handle` for a use case that serves someone who is not signed in. */
export const forVisitor =
  handle =>
  ({ config, body, language, address }) =>
    handle(config, { ...body, language, address });
