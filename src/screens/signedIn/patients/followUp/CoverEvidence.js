import { judgeCover } from '@ambervial/domain/followUp/daysCovered';
import { addDays } from '@ambervial/domain/time';
import { useTranslation } from 'react-i18next';
import { Badge, Column, EvidenceDialog, FigureRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

// Titles stay in the language that they were published in.
const SOURCE = 'Pharmacy Quality Alliance, Proportion of Days Covered (PDC)';

const CoverEvidence = ({ medicine, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, covered, days, supplies } = medicine;
  const { share, isLow, threshold } = judgeCover(medicine);

  return (
    <EvidenceDialog
      name={name}
      headline={
        <>
          <Text variant="figure">{format.percent(share)}</Text>
          <Text variant="secondary">{t('followUp.cover.of', { covered, count: days })}</Text>
          {isLow && <Badge tone="caution" label={t('followUp.cover.low')} />}
        </>
      }
      targetTitle={t('followUp.cover.targetTitle')}
      target={t('followUp.cover.target', { share: format.percent(threshold) })}
      rule={t('followUp.cover.rule')}
      steps={[
        t('followUp.cover.period', { period: format.period(medicine) }),
        t('followUp.cover.step', { covered, days, share: format.percent(share) }),
      ]}
      sources={[SOURCE]}
      usedTitle={t('followUp.cover.supplies')}
      caveat={t('followUp.cover.caveat')}
      onClose={onClose}
    >
      <Column gap={0}>
        {supplies.length === 0 && <Text tone="muted">{t('followUp.cover.noSupplies')}</Text>}
        {supplies.map((supply, index) => (
          <FigureRow
            key={index}
            title={t('followUp.cover.collected', { date: format.date(supply.date) })}
            subtitle={format.period({ from: supply.startsOn, to: addDays(supply.runsOutOn, -1) })}
            figure={t('health.days', { count: supply.counted })}
          />
        ))}
      </Column>
    </EvidenceDialog>
  );
};

export default CoverEvidence;
