import {
  isQuantityChanged,
  isShort,
  isSubstituted,
  isSupplied,
  offeredFor,
  supplyOf,
} from '@ambervial/domain/orders/suppliedLines';
import { packLabel } from '@ambervial/domain/products/packLabel';
import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Badge from '../display/Badge';
import Text from '../display/Text';
import Column from '../layout/Column';
import Row from '../layout/Row';
import { describeGoods } from './describeGoods';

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
  const isComing = isSupplied(line);
  const shown = isComing ? supplyOf(line) : offeredFor(line);
  const [qty, ordered, wanted] = [shown, line, offeredFor(line)].map(quantity =>
    describeQuantity(quantity, t),
  );
  const reviewTone = REVIEW_TONES[line.reviewStatus];
  const reviewLabel = isQuantityChanged(line)
    ? t('orderQueue.line.quantityChanged', { qty: ordered })
    : reviewTone && t(`orderQueue.line.${line.reviewStatus}`);
  const sum = shown.looseQty > 0 ? qty : `${qty} × ${format.money(shown.unitPrice, currency)}`;

  return (
    <Column accessible gap={1}>
      <Row align="flex-start">
        <Text grow bold>
          {shown.name}
        </Text>
        <Column>
          <Text bold>{isComing ? format.money(line.total, currency) : '–'}</Text>
        </Column>
      </Row>
      <Row wrap gap={2}>
        <Text tone="muted">{[sum, packLabel(line)].filter(Boolean).join(' · ')}</Text>
        {reviewTone && <Badge tone={reviewTone} label={reviewLabel} />}
        {isShort(line) && (
          <Badge
            tone={isComing ? 'caution' : 'danger'}
            label={
              isComing
                ? t('orderQueue.line.short', { count: shown.qty + shown.looseQty, qty, wanted })
                : t('orderQueue.line.unavailable')
            }
          />
        )}
      </Row>
      {isSubstituted(line) && !isQuantityChanged(line) && (
        <Text variant="secondary">
          {t('orderQueue.line.insteadOf', { goods: describeGoods(line, t) })}
        </Text>
      )}
      {line.reviewNote ? <Text>{t('orderQueue.quoted', { words: line.reviewNote })}</Text> : null}
    </Column>
  );
};

export default OrderLine;
