import { useTranslation } from 'react-i18next';
import { usePatientTwinsQuery } from '../../../../api/patients';
import { Banner, Button } from '../../../../components';

const MOST_SHOWN = 2;

const SimilarRecords = ({ patient: { id, fullName, dob, phone }, onCompare }) => {
  const { t } = useTranslation();
  const { currentData } = usePatientTwinsQuery({ fullName, dob: dob ?? '', phone: phone ?? '' });

  return (currentData?.items ?? [])
    .filter(twin => twin.id !== id)
    .slice(0, MOST_SHOWN)
    .map(twin => (
      <Banner
        key={twin.id}
        icon="account-multiple"
        message={t('patients.merge.similar', { name: twin.fullName })}
        action={
          <Button kind="link" label={t('patients.merge.compare')} onPress={() => onCompare(twin)} />
        }
      />
    ));
};

export default SimilarRecords;
