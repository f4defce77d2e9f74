import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangePatientMutation } from '../../../../api/patients';
import { Button, Row, Text } from '../../../../components';
import AllergyDialog from '../../patients/components/AllergyDialog';

/** Asks about allergies, if nobody has yet. */
const AllergyQuestion = ({ patient }) => {
  const { t } = useTranslation();
  const [change] = useChangePatientMutation();
  const [isListing, setListing] = useState(false);
  const answering = answer => ({
    grow: true,
    kind: 'secondary',
    label: t(`dispensing.allergies.${answer}`),
  });

  return (
    <>
      {patient.allergies === null && (
        <>
          <Text>{t('dispensing.allergies.question')}</Text>
          <Row wrap gap={2}>
            <Button {...answering('some')} onPress={() => setListing(true)} />
            <Button
              {...answering('none')}
              onPress={() => change({ id: patient.id, allergies: [], seenAllergies: null })}
            />
          </Row>
        </>
      )}
      {isListing && <AllergyDialog patient={patient} onClose={() => setListing(false)} />}
    </>
  );
};

export default AllergyQuestion;
