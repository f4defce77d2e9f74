import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../../components';

/** Says that Today may lack cards, since the `failed` queries could not be answered. */
const IncompleteNotice = ({ failed }) => {
  const { t } = useTranslation();
  const [{ error }] = failed;

  return (
    <Banner
      tone="caution"
      icon={error.offline ? 'cloud-off-outline' : 'alert-circle'}
      title={t('today.incomplete')}
      message={error.offline ? t('today.offline') : error.message}
      action={
        <Button
          kind="link"
          label={t('common.retry')}
          onPress={() => Promise.all(failed.map(query => query.refetch()))}
        />
      }
    />
  );
};

export default IncompleteNotice;
