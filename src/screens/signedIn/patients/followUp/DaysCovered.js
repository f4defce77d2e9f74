import { judgeCover } from '@ambervial/domain/followUp/daysCovered';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDaysCoveredQuery } from '../../../../api/followUps';
import { Badge, FigureRow, Section } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import CoverEvidence from './CoverEvidence';

const DaysCovered = ({ patientId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const medicines = useDaysCoveredQuery(patientId).currentData?.items ?? [];
  const [openId, setOpenId] = useState();
  const open = medicines.find(({ id }) => id === openId);

  return (
    medicines.length > 0 && (
      <Section gap={0} title={t('followUp.cover.title')}>
        {medicines.map(medicine => {
          const { share, isLow } = judgeCover(medicine);
          return (
            <FigureRow
              key={medicine.id}
              title={medicine.name}
              subtitle={`${t('followUp.cover.of', { covered: medicine.covered, count: medicine.days })} · ${format.period(medicine)}`}
              figure={format.percent(share)}
              icon="information-outline"
              onPress={() => setOpenId(medicine.id)}
            >
              {isLow && <Badge tone="caution" label={t('followUp.cover.low')} />}
            </FigureRow>
          );
        })}
        {open && <CoverEvidence medicine={open} onClose={() => setOpenId(undefined)} />}
      </Section>
    )
  );
};

export default DaysCovered;
