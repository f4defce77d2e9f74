import { packLabel } from '@ambervial/domain/products/packLabel';
import { useTranslation } from 'react-i18next';
import { Column, IconTile, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

/** So many packs of one lot. The children are its badges. */
const PickRow = ({
  pick: { name, batchNo, expiry, qty, form, packSize },
  icon,
  tone,
  children,
}) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Row accessible>
      <IconTile icon={icon} tone={tone} size={44} />
      <Column grow gap={0.5}>
        <Text bold>{[name, packLabel({ form, packSize })].filter(Boolean).join(' · ')}</Text>
        <Text variant="secondary">
          {t('orderQueue.lot', { batchNo, expiry: format.date(expiry) })}
        </Text>
        {children}
      </Column>
      <Text variant="title">{`× ${format.number(qty)}`}</Text>
    </Row>
  );
};

export default PickRow;
