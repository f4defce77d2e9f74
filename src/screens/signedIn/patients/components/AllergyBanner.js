import { allergyAnswer } from '@ambervial/domain/patients/allergies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import AllergyDialog from './AllergyDialog';

const LOOKS = {
  some: { tone: 'danger', icon: 'alert-octagon' },
  none: { tone: 'muted', icon: 'check' },
  notAsked: { tone: 'caution', icon: 'help-circle' },
};

const AllergyBanner = ({ patient, readOnly }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const [isEditing, setEditing] = useState(false);
  const answer = allergyAnswer(patient.allergies);

  return (
    <>
      <Banner
        {...LOOKS[answer]}
        title={t(`patients.allergies.${answer}`, { allergies: patient.allergies?.join(', ') })}
        action={
          !readOnly &&
          can('write', 'patients') && (
            <Button
              kind="link"
              label={t('common.edit')}
              accessibleName={t('patients.allergies.edit')}
              onPress={() => setEditing(true)}
            />
          )
        }
      />
      {isEditing && <AllergyDialog patient={patient} onClose={() => setEditing(false)} />}
    </>
  );
};

export default AllergyBanner;
