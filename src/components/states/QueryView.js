import { useTranslation } from 'react-i18next';
import Button from '../controls/Button';
import Banner from '../feedback/Banner';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

/**
 * Calls its child with a query's data, and shows the loading, failed and offline states.
 * Data that could not be refreshed stays, under `staleMessage`. `quiet` leaves that notice out, and `neverStale` the data.
 * With `keepPrevious`, the last answer stays while one for a new argument loads, which suits a search.
 */
const QueryView = ({ query, staleMessage, quiet, neverStale, keepPrevious, children }) => {
  const { t } = useTranslation();
  const { error } = query;
  const data = keepPrevious && !error ? query.data : query.currentData;
  const retry = kind => <Button kind={kind} label={t('common.retry')} onPress={query.refetch} />;

  if (data === undefined || (error && neverStale)) {
    return error ? (
      <EmptyState
        icon={error.offline ? 'cloud-off-outline' : 'alert-circle'}
        tone="caution"
        title={error.message}
        action={retry('secondary')}
      />
    ) : (
      <Skeleton />
    );
  }
  return (
    <>
      {error && !quiet && (
        <Banner
          tone="caution"
          icon="cloud-off-outline"
          message={error.offline ? (staleMessage ?? t('common.stale')) : error.message}
          action={retry('link')}
        />
      )}
      {children(data)}
    </>
  );
};

export default QueryView;
