import { changedFields } from '@ambervial/domain/procurement/deliveryChanges';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Section, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { lineWords, valueWords } from '../lineWords';

const describeFields = (change, { t, format }) =>
  changedFields(change)
    .filter(field => field !== 'supplierId')
    .map(field =>
      t('deliveries.history.changed', {
        field: t(`deliveries.field.${field}`),
        before: valueWords(field, change.before[field], format),
        after: valueWords(field, change.after[field], format),
      }),
    );

const describeLine = (line, words) => {
  const { name, before, after } = line;
  if (before && after) {
    return words.t('deliveries.history.line', {
      name,
      changes: describeFields(line, words).join(' · '),
    });
  }
  return words.t(after ? 'deliveries.history.added' : 'deliveries.history.removed', {
    name,
    line: lineWords(after ?? before, words),
  });
};

const CorrectionHistory = ({ corrections }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const describe = ({ lines, details }) => [
    ...lines.map(line => describeLine(line, { t, format })),
    ...describeFields(details, { t, format }),
  ];

  return (
    <>
      <Divider />
      <Section title={t('deliveries.history.title')}>
        {corrections.map(({ id, reason, staffName, at, changes }) => (
          <Column key={id} accessible gap={0.5}>
            <Text bold>{reason}</Text>
            <Text variant="secondary">
              {staffName} · {format.recent(at)}
            </Text>
            <Text variant="secondary" tone="plain">
              {describe(changes).join('\n')}
            </Text>
          </Column>
        ))}
      </Section>
    </>
  );
};

export default CorrectionHistory;
