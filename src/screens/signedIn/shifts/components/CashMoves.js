import { CASH_DIRECTIONS } from '@ambervial/domain/finance/shifts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelCashMoveMutation } from '../../../../api/shifts';
import {
  Badge,
  Button,
  Card,
  Column,
  IconButton,
  ListRow,
  Row,
  Section,
  Text,
} from '../../../../components';
import ReasonDialog from '../../../../components/orders/ReasonDialog';
import { useFormat } from '../../../../hooks/useFormat';

const ICONS = { in: 'plus', out: 'minus' };

const CashMoves = ({ shift, mayChange, onMove }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [cancel] = useCancelCashMoveMutation();
  const [cancelling, setCancelling] = useState();
  const amountOf = ({ direction, amount }) =>
    format.money(direction === 'in' ? amount : `-${amount}`);

  return (
    <Section title={t('shifts.moves.title')}>
      <Card divided>
        {shift.cashMoves.map(move => (
          <ListRow
            key={move.id}
            title={move.reason}
            subtitle={[
              t(`shifts.moves.${move.direction}.done`),
              format.time(move.at),
              move.staffName,
            ].join(' · ')}
            action={
              mayChange &&
              !move.cancelReason && (
                <IconButton
                  icon="undo"
                  tone="muted"
                  label={t('shifts.moves.cancel.submit')}
                  onPress={() => setCancelling(move)}
                />
              )
            }
            trailing={
              <Column gap={1} align="flex-end">
                <Text variant="heading" tone={move.cancelReason ? 'muted' : undefined}>
                  {amountOf(move)}
                </Text>
                {move.cancelReason && <Badge label={t('shifts.moves.cancelled')} />}
              </Column>
            }
          >
            {move.cancelReason && <Text variant="secondary">{move.cancelReason}</Text>}
          </ListRow>
        ))}
        {(mayChange || shift.cashMoves.length === 0) && (
          <Column padding={4}>
            {shift.cashMoves.length === 0 && <Text tone="muted">{t('shifts.moves.none')}</Text>}
            {mayChange && (
              <Row wrap>
                {CASH_DIRECTIONS.map(direction => (
                  <Button
                    key={direction}
                    grow
                    kind="secondary"
                    icon={ICONS[direction]}
                    label={t(`shifts.moves.${direction}.title`)}
                    onPress={() => onMove(direction)}
                  />
                ))}
              </Row>
            )}
          </Column>
        )}
      </Card>
      {cancelling && (
        <ReasonDialog
          texts="shifts.moves.cancel"
          values={{ amount: format.money(cancelling.amount) }}
          onSubmit={reason => cancel({ id: cancelling.id, reason })}
          onClose={() => setCancelling(undefined)}
        />
      )}
    </Section>
  );
};

export default CashMoves;
