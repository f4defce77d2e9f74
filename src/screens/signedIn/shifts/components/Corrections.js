import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const Corrections = ({ corrections }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    corrections.length > 0 && (
      <Section title={t('shifts.correct.list')}>
        <Card divided>
          {corrections.map(
            ({ id, figure, formerAmount, amount, floatSource, reason, staffName, at }) => (
              <ListRow
                key={id}
                title={t(`shifts.correct.made.${figure}`, {
                  before: format.money(formerAmount),
                  after: format.money(amount),
                })}
                subtitle={[
                  floatSource && t(`shifts.source.${floatSource}`),
                  reason,
                  staffName,
                  format.dateTime(at),
                ]
                  .filter(Boolean)
                  .join(' · ')}
              />
            ),
          )}
        </Card>
      </Section>
    )
  );
};

export default Corrections;
