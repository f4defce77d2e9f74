import { productLabel } from '@ambervial/domain/products/productLabel';
import { missingOf } from '@ambervial/domain/stock/planArrival';
import { describeQuantity, isNothing } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { Badge, Column, FigureGroup, FigureRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLotLabel } from '../../batches/useLotLabel';
import RecalledLotsBanner from '../../recalls/components/RecalledLotsBanner';

const MissingBadge = ({ missing }) => {
  const { t } = useTranslation();
  const qty = describeQuantity(missing, t);
  return (
    !isNothing(missing) && <Badge tone="caution" label={t('inventory.transfer.missing', { qty })} />
  );
};

const TransferDetail = ({ transfer }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const lotLabel = useLotLabel();
  const { fromName, toName } = transfer;
  const signature = (at, name) => at && `${format.recent(at)} · ${name}`;

  return (
    <>
      <RecalledLotsBanner lots={transfer.lines.filter(line => line.recalled)} />
      <Column gap={0}>
        <FigureRow
          title={t('inventory.transfer.left', { fromName })}
          subtitle={signature(transfer.sentAt, transfer.sentByName)}
        />
        <FigureRow
          title={t(`inventory.transfer.step.${transfer.status}`, { fromName, toName })}
          subtitle={signature(transfer.closedAt, transfer.closedByName)}
        />
      </Column>
      {transfer.note && <Text tone="muted">{transfer.note}</Text>}
      <FigureGroup title={t('inventory.transfer.contents')}>
        {transfer.lines.map(line => (
          <FigureRow
            key={line.batchId}
            title={productLabel(line)}
            subtitle={line.batchNo && lotLabel(line)}
            figure={describeQuantity(line, t)}
          >
            {line.recalled && <Badge tone="danger" label={t('inventory.recalled')} />}
            <MissingBadge missing={missingOf(line)} />
          </FigureRow>
        ))}
      </FigureGroup>
    </>
  );
};

export default TransferDetail;
