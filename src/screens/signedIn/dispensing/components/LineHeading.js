import { unitOfProduct } from '@ambervial/domain/prescriptions/usualDirections';
import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Column, IconButton, Row, Text } from '../../../../components';
import MedicineTile from '../../../../components/regimens/MedicineTile';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { space } from '../../../../styles/theme';
import { toast } from '../../../../utils/toast';
import LineMenu from './LineMenu';

const LineHeading = ({ plan, lines }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useLayout();
  const { line, product, price, lots = [] } = plan;
  const name = productLabel(line.product);
  const lotWords = lots
    .filter(lot => lot.batchNo)
    .map(({ batchNo, expiry }) =>
      t('dispensing.line.lot', { batchNo, expiry: format.monthYear(expiry) }),
    );
  const cost = price && <Text bold>{format.money(price)}</Text>;

  const remove = () => {
    const undo = lines.remove(line);
    toast(t('dispensing.removed', { name }), {
      action: { label: t('common.undo'), onPress: undo },
    });
  };

  return (
    <Row style={line.item && styles.aboveFields}>
      {!isPhone && <MedicineTile unit={unitOfProduct(product)} size={44} />}
      <Column grow gap={0.5}>
        <Row wrap gap={2}>
          <Text bold role="heading" aria-level={2}>
            {productLabel(product)}
          </Text>
          {line.substitute && (
            <Badge tone="info" label={t('dispensing.line.inPlaceOf', { name })} />
          )}
          {line.packs.length > 0 && !plan.packRefusal && (
            <Badge tone="good" label={t('dispensing.scan.checked')} />
          )}
        </Row>
        <Text variant="secondary">
          {[packLabel(product), ...new Set(lotWords)].filter(Boolean).join(' · ')}
        </Text>
        {isPhone && cost}
      </Column>
      <Row gap={0} style={styles.tools}>
        {!isPhone && cost}
        <LineMenu {...{ plan, lines }} />
        <IconButton
          icon="close"
          tone="muted"
          label={t('dispensing.remove', { name })}
          onPress={remove}
        />
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  aboveFields: { marginBottom: space(1.5) },
  tools: { marginRight: -space(3) },
});

export default LineHeading;
