import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Row, Text } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { usePatientLine } from '../usePatientLine';
import PatientDialog from './PatientDialog';

const PatientDetails = ({ patient }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const navigation = useNavigation();
  const lineOf = usePatientLine();
  const [isEditing, setEditing] = useState(false);
  const { sex, address, language, account } = patient;
  const further = [
    sex && t(`account.sexes.${sex}`),
    address,
    language && t('patients.prefers', { language: t(`patients.language.${language}`) }),
  ];

  return (
    <Row>
      <Column grow gap={0.5}>
        {[lineOf(patient), further.filter(Boolean).join(' · ')].filter(Boolean).map(line => (
          <Text key={line} selectable tone="muted">
            {line}
          </Text>
        ))}
        {account && (
          <Text bold={account.differs} tone={account.differs ? 'caution' : 'muted'}>
            {t(account.differs ? 'patients.linkedToUnlike' : 'patients.linkedTo', account)}
          </Text>
        )}
      </Column>
      {can('write', 'patients') && (
        <IconButton icon="pencil" label={t('patients.edit')} onPress={() => setEditing(true)} />
      )}
      {isEditing && (
        <PatientDialog
          patient={patient}
          onChosen={({ id }) => navigation.setParams({ openId: id })}
          onClose={() => setEditing(false)}
        />
      )}
    </Row>
  );
};

export default PatientDetails;
