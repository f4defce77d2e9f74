/** What the lock says of a person. `key` is for one who can unlock it. */
export const lockMessage = ({ name, hasPassword }, key, t) =>
  t(hasPassword ? key : 'workspaces.lock.noPassword', { name });
