import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCoverQuery } from '../../../../api/insurers';
import { Badge, FigureRow } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useToday } from '../../../../hooks/useToday';
import { useInsurerOptions } from '../../insurers/useInsurerOptions';
import { describeLapse, describeTerms } from '../describeCover';
import CoverDialog from './CoverDialog';

const describeCover = (cover, t, format) =>
  [
    describeTerms(cover, t, format),
    cover.memberNo,
    cover.endsOn && t('insurers.cover.until', { date: format.date(cover.endsOn) }),
  ]
    .filter(Boolean)
    .join(' · ');

/** The insurance on a patient's record. A pharmacy without insurers does not see it. */
const PatientCover = ({ patientId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const insurers = useInsurerOptions();
  const answer = useCoverQuery(patientId).currentData;
  const [edited, setEdited] = useState();
  if (!answer || (!answer.cover && insurers.length === 0)) {
    return null;
  }
  const { cover } = answer;
  const lapse = cover && describeLapse(cover, today, t, format);

  return (
    <>
      <FigureRow
        title={t('insurers.cover.title')}
        subtitle={cover && (lapse ?? describeCover(cover, t, format))}
        figure={!cover && t('insurers.cover.none')}
        icon="chevron-right"
        onPress={() => setEdited(answer)}
      >
        {lapse && <Badge tone="caution" label={t('insurers.notCovered')} />}
      </FigureRow>
      {edited && (
        <CoverDialog
          {...{ patientId, insurers }}
          cover={edited.cover}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
};

export default PatientCover;
