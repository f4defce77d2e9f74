import { describeReceipt } from '@ambervial/domain/sales/describeReceipt';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import ReceiptRow from './ReceiptRow';

const ReceiptView = ({ sale }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useWorkspace().tenant;
  const { facts, sections } = describeReceipt(sale, { t, format, currency });

  return (
    <Column>
      <Column gap={0.5}>
        <Text bold>{`${sale.pharmacyName} · ${sale.branchName}`}</Text>
        <Text variant="secondary">{facts.join('\n')}</Text>
        {sale.patientName && <Text>{t('patients.sale.for', { name: sale.patientName })}</Text>}
      </Column>
      {sections.map((rows, section) => (
        <Fragment key={section}>
          <Divider />
          {rows.map((row, index) => (
            <ReceiptRow key={index} {...row} />
          ))}
        </Fragment>
      ))}
    </Column>
  );
};

export default ReceiptView;
