import { useState } from 'react';

/**
 * Gives `[seen, send]` for a mutation that lowers a `balance`. If a colleague has changed that since the form opened,
 * the first try is refused and `seen` becomes the new figure.
 */
export const useSeenBalance = (balance, mutate) => {
  const [seen, setSeen] = useState(balance);

  const send = async values => {
    const { data, error } = await mutate({ ...values, expectedBalance: seen });
    if (error) {
      setSeen(error.balance ?? seen);
      throw error;
    }
    return data;
  };
  return [seen, send];
};
