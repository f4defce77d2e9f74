import { useTranslation } from 'react-i18next';
import { Column, DetailRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const SnapshotViews = ({ order: { snapshotViews, snapshotSharedAt } }) => {
  const { t } = useTranslation();
  const format = useFormat();

  if (snapshotViews.length === 0) {
    return snapshotSharedAt && <Text tone="muted">{t('orders.snapshot.nobodyLooked')}</Text>;
  }
  return (
    <Column gap={1}>
      <Text bold>{t('orders.snapshot.whoLooked')}</Text>
      {snapshotViews.map(({ name, at }) => (
        <DetailRow key={name + at} label={name} value={format.recent(at)} />
      ))}
    </Column>
  );
};

export default SnapshotViews;
