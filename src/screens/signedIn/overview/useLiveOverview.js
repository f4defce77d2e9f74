import { useEffect } from 'react';
import { useOverviewNewsQuery, useStaffOverviewQuery } from '../../../api/overview';
import { useIsVisible } from '../../../hooks/useIsVisible';

const PAUSE_AFTER_NEWS_MS = 3000;
// A sale sends no event, which keeps the tills quick.
const PAUSE_WITHOUT_NEWS_MS = 30000;

/** The overview, read again only while someone can see it, and once for a whole burst of news. */
export const useLiveOverview = branchId => {
  const isVisible = useIsVisible();
  // Coming back into view counts as news.
  const news = useOverviewNewsQuery(undefined, {
    skip: !isVisible,
    refetchOnMountOrArgChange: true,
  });
  const overview = useStaffOverviewQuery({ branchId }, { refetchOnReconnect: false });
  const { refetch, isFetching, startedTimeStamp: askedAt } = overview;
  const pause = news.startedTimeStamp > askedAt ? PAUSE_AFTER_NEWS_MS : PAUSE_WITHOUT_NEWS_MS;

  useEffect(() => {
    if (isVisible && askedAt && !isFetching) {
      const timer = setTimeout(refetch, Math.max(askedAt + pause - Date.now(), 0));
      return () => clearTimeout(timer);
    }
  }, [isVisible, isFetching, askedAt, pause, refetch]);
  return overview;
};
