import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const ReuseWarning = ({ prescriptions }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const uses = prescriptions
    .flatMap(page => page.earlierUses)
    .map(({ number, status, submittedAt }) =>
      t('review.reusedOn', {
        number,
        date: format.date(submittedAt),
        status: t(`orders.status.${status}`),
      }),
    );

  return (
    uses.length > 0 && (
      <Banner tone="caution" title={t('review.reused')} message={[...new Set(uses)].join('\n')} />
    )
  );
};

export default ReuseWarning;
