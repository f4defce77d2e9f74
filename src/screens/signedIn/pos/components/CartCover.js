import { useTranslation } from 'react-i18next';
import { Banner, Button, Icon, IconButton, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { describeTerms } from '../../cover/describeCover';
import { useBill } from '../useBill';

/** What the patient's insurer takes off the open cart, or why it takes nothing. */
const CartCover = ({ disabled, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { query, cover, lapse, split } = useBill();

  if (!cover) {
    const retry = <Button kind="link" label={t('common.retry')} onPress={query.refetch} />;
    return (
      query.isError && (
        <Banner tone="caution" message={t('insurers.cover.unknown')} action={retry} />
      )
    );
  }
  return lapse ? (
    <Banner tone="caution" icon="shield-off" message={lapse} />
  ) : (
    <Row gap={2}>
      <Icon name="shield-plus" tone="muted" />
      <Row grow wrap gap={1} justify="space-between">
        <Text>{describeTerms(cover, t, format)}</Text>
        <Text bold>
          {split.insurer > 0 ? `−${format.money(split.insurer)}` : t('insurers.notCovered')}
        </Text>
      </Row>
      <IconButton
        icon="pencil"
        label={t('insurers.cover.change', { name: cover.insurerName })}
        disabled={disabled}
        onPress={onChange}
      />
    </Row>
  );
};

export default CartCover;
