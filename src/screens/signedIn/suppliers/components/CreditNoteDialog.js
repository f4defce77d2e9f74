import { productLabel } from '@ambervial/domain/products/productLabel';
import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { describeSource } from '@ambervial/domain/supplierReturns/describeSource';
import { useTranslation } from 'react-i18next';
import { useCancelSupplierReturnMutation, useSupplierReturnQuery } from '../../../../api/suppliers';
import { Column, DetailRow, FigureRow, ShareButton, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import DocumentDialog from '../../balances/components/DocumentDialog';

const CreditNoteDialog = ({ line, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const id = line.documentId;
  const [cancel] = useCancelSupplierReturnMutation();

  return (
    <DocumentDialog
      line={line}
      query={useSupplierReturnQuery(id)}
      cancelling={
        useWorkspace().can('write', 'procurement') && {
          title: t('suppliers.cancelReturn'),
          message: t('suppliers.cancelReturnHint'),
          onSubmit: ({ reason }) => cancel({ id, reason }),
        }
      }
      action={
        <ShareButton
          format="pdf"
          url={`/supplier-returns/${id}`}
          fileName={t('suppliers.returnFile', { number: line.reference })}
        />
      }
      onClose={onClose}
    >
      {sent => (
        <>
          <Text tone="muted">
            {[format.date(sent.businessDate), sent.staffName, sent.reason].join(' · ')}
          </Text>
          <Column gap={0}>
            {sent.lines.map(goods => (
              <FigureRow
                key={goods.batchId}
                title={`${productLabel(goods)} × ${describeQuantity(goods, t)}`}
                subtitle={describeSource(goods, t, format)}
                figure={format.money(goods.net)}
              />
            ))}
          </Column>
          {sent.tax > 0 && (
            <DetailRow label={t('suppliers.column.tax')} value={format.money(sent.tax)} />
          )}
          <DetailRow bold label={t('suppliers.column.total')} value={format.money(sent.total)} />
        </>
      )}
    </DocumentDialog>
  );
};

export default CreditNoteDialog;
