/** Runs `follow` when a write is saved, also if its reply is lost and that is only learnt later. It throws as the write does. */
export const onceSaved = (write, follow) =>
  write.unwrap().then(follow, error => {
    error.unconfirmed?.known.then(({ outcome }) => outcome === 'saved' && follow());
    throw error;
  });
