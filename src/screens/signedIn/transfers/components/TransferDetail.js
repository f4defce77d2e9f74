import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { Badge, Column, FigureGroup, FigureRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLotLabel } from '../../batches/useLotLabel';
import RecalledLotsBanner from '../../recalls/components/RecalledLotsBanner';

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
            subtitle={lotLabel(line)}
            figure={format.number(line.qty)}
          >
            {line.recalled && <Badge tone="danger" label={t('inventory.recalled')} />}
            {line.receivedQty !== null && line.receivedQty < line.qty && (
              <Badge
                tone="caution"
                label={t('inventory.transfer.missing', { count: line.qty - line.receivedQty })}
              />
            )}
          </FigureRow>
        ))}
      </FigureGroup>
    </>
  );
};

export default TransferDetail;
