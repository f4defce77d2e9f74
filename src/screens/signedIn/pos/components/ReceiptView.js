import { createFormat } from '@ambervial/domain/format';
import { describeReceipt } from '@ambervial/domain/sales/describeReceipt';
import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Row, Text } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const ReceiptRow = ({ label, value, notes = [], strong }) => (
  <Row accessible align={strong ? 'center' : 'flex-start'}>
    <Column grow gap={0}>
      <Text variant={strong ? 'heading' : 'body'}>{label}</Text>
      {notes.length > 0 && <Text variant="secondary">{notes.join('\n')}</Text>}
    </Column>
    <Text variant={strong ? 'title' : 'body'}>{value}</Text>
  </Row>
);

const ReceiptView = ({ sale }) => {
  const { t, i18n } = useTranslation();
  const { tenant, branches } = useWorkspace();
  const { currency } = tenant;
  const language = i18n.resolvedLanguage;
  // The sale's branch may keep another time than the one at hand.
  const { name, timeZone } = branches.find(branch => branch.id === sale.branchId);
  const format = useMemo(
    () => createFormat({ language, timeZone, currency }),
    [language, timeZone, currency],
  );
  const { facts, sections } = describeReceipt(sale, { t, format, currency });

  return (
    <Column>
      <Column gap={0.5}>
        <Text bold>{`${tenant.name} · ${name}`}</Text>
        <Text variant="secondary">{facts.join('\n')}</Text>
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
