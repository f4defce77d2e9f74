import { useState } from 'react';

/** State for the open row of a list. It is forgotten when the list's `params` change, as with a search or another branch. */
export const useOpenRow = params => {
  const list = JSON.stringify(params);
  const [openedIn, setOpenedIn] = useState(list);
  const [row, setRow] = useState();

  if (openedIn !== list) {
    setOpenedIn(list);
    setRow(undefined);
  }
  return [row, setRow];
};
