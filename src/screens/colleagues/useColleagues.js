import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useDevice } from '../../hooks/useDevice';
import { useOnline } from '../../hooks/useOnline';
import { useSession } from '../../hooks/useSession';
import { checkColleague } from '../../redux/colleagues';
import { toastGone } from './toastGone';

/** Those who wait on the lock. They have no socket, so the server is asked when it shows and when a name is chosen. */
export const useColleagues = chosenId => {
  const device = useDevice();
  const isOnline = useOnline();
  const { config, colleagues, showColleagues } = useSession();
  const chosen = colleagues.find(({ profileId }) => profileId === chosenId);

  const check = useLatestCallback(() => {
    for (const colleague of chosen ? [chosen] : colleagues) {
      checkColleague({ device, config }, colleague).then(({ hasGone }) => {
        if (hasGone && chosen) {
          toastGone(chosen);
        }
        return showColleagues();
      });
    }
  });
  useEffect(check, [check, chosenId, isOnline]);

  return { colleagues, chosen };
};
