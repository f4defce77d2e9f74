import { useTranslation } from 'react-i18next';
import {
  useStockAlertsQuery,
  useStopWaitingForStockMutation,
  useWaitForStockMutation,
} from '../../../../api/notices';
import { Banner, Button } from '../../../../components';

const BackInStockButton = ({ branchId, productId }) => {
  const { t } = useTranslation();
  const wanted = { branchId, productId };
  const { currentData, isFetching } = useStockAlertsQuery(wanted);
  const [wait] = useWaitForStockMutation();
  const [stopWaiting] = useStopWaitingForStockMutation();

  return currentData?.items.length > 0 ? (
    <Banner
      tone="good"
      icon="bell-ring"
      message={t('recalls.alert.waiting')}
      action={
        <Button kind="link" label={t('recalls.alert.stop')} onPress={() => stopWaiting(wanted)} />
      }
    />
  ) : (
    <Button
      kind="secondary"
      icon="bell"
      label={t('recalls.alert.ask')}
      busy={isFetching}
      onPress={() => wait(wanted)}
    />
  );
};

export default BackInStockButton;
