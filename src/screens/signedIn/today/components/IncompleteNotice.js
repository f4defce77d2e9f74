import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState } from '../../../../components';

/** Says that Today may lack cards, since the `failed` queries could not be answered. When `alone`, it stands in for the list. */
const IncompleteNotice = ({ failed, alone }) => {
  const { t } = useTranslation();
  const [{ error }] = failed;
  const notice = {
    tone: 'caution',
    icon: error.offline ? 'cloud-off-outline' : 'alert-circle',
    message: error.offline ? t('today.offline') : error.message,
    action: (
      <Button
        kind={alone ? 'secondary' : 'link'}
        label={t('common.retry')}
        onPress={() => Promise.all(failed.map(query => query.refetch()))}
      />
    ),
  };

  return alone ? (
    <EmptyState {...notice} title={t('today.unchecked')} />
  ) : (
    <Banner {...notice} title={t('today.incomplete')} />
  );
};

export default IncompleteNotice;
