import { isQuantityChanged, isSubstituted, supplyOf } from '@ambervial/domain/orders/suppliedLines';
import { packLabel } from '@ambervial/domain/products/packLabel';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Badge from '../display/Badge';
import Text from '../display/Text';
import Column from '../layout/Column';
import Row from '../layout/Row';

const REVIEW_TONES = {
  pending: 'info',
  approved: 'good',
  rejected: 'danger',
  substitute_offered: 'caution',
};

/** What is supplied for a line and, where that differs, what was asked for. */
const OrderLine = ({ line, currency }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, qty, unitPrice } = supplyOf(line);
  const reviewTone = REVIEW_TONES[line.reviewStatus];
  const reviewLabel = isQuantityChanged(line)
    ? t('orderQueue.line.quantityChanged', { qty: line.qty })
    : reviewTone && t(`orderQueue.line.${line.reviewStatus}`);
  const sum = `${format.number(qty || line.qty)} × ${format.money(unitPrice, currency)}`;
  const isShort = line.available !== null;

  return (
    <Column accessible gap={1}>
      <Row align="flex-start">
        <Text grow bold>
          {name}
        </Text>
        <Column>
          <Text bold>{qty > 0 ? format.money(line.total, currency) : '–'}</Text>
        </Column>
      </Row>
      <Row wrap gap={2}>
        <Text tone="muted">{[sum, packLabel(line)].filter(Boolean).join(' · ')}</Text>
        {reviewTone && <Badge tone={reviewTone} label={reviewLabel} />}
        {isShort && (
          <Badge
            tone={qty > 0 ? 'caution' : 'danger'}
            label={
              qty > 0
                ? t('orderQueue.line.short', { count: qty, wanted: line.substituteQty ?? line.qty })
                : t('orderQueue.line.unavailable')
            }
          />
        )}
      </Row>
      {isSubstituted(line) && !isQuantityChanged(line) && (
        <Text variant="secondary">
          {t('orderQueue.line.insteadOf', { qty: line.qty, name: line.name })}
        </Text>
      )}
      {line.reviewNote ? <Text>{t('orderQueue.quoted', { words: line.reviewNote })}</Text> : null}
    </Column>
  );
};

export default OrderLine;
