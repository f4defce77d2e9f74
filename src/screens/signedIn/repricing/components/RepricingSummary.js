import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';

const TONES = { previewed: 'info', applied: 'good', undone: 'info' };

const RepricingSummary = ({
  repricing: { status, lineCount, restored, belowCost, withoutCost },
}) => {
  const { t } = useTranslation();
  const counts =
    status === 'undone' ? { setSince: lineCount - restored } : { belowCost, withoutCost };
  const notes = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([note, count]) => t(`prices.note.${note}`, { count }));

  return (
    <Banner
      tone={notes.length > 0 ? 'caution' : TONES[status]}
      title={
        lineCount > 0
          ? t(`prices.summary.${status}`, { count: restored ?? lineCount })
          : t('prices.summary.nothing')
      }
      message={notes.join(' ') || undefined}
    />
  );
};

export default RepricingSummary;
