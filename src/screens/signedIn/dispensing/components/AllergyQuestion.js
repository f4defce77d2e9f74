import { useTranslation } from 'react-i18next';
import { useChangePatientMutation } from '../../../../api/patients';
import { Button, Row, Text } from '../../../../components';

const AllergyQuestion = ({ patientId, onYes }) => {
  const { t } = useTranslation();
  const [change] = useChangePatientMutation();

  return (
    <>
      <Text>{t('dispensing.allergies.question')}</Text>
      <Row wrap gap={2}>
        <Button grow kind="secondary" label={t('dispensing.allergies.some')} onPress={onYes} />
        <Button
          grow
          kind="secondary"
          label={t('dispensing.allergies.none')}
          onPress={() => change({ id: patientId, allergies: [], seenAllergies: null })}
        />
      </Row>
    </>
  );
};

export default AllergyQuestion;
