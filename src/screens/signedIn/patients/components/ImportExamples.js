import { allergyAnswer } from '@ambervial/domain/patients/allergies';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section, Text } from '../../../../components';
import { usePatientLine } from '../usePatientLine';

/** The first patients of a file as they were read, so that a wrong column or date order shows. */
const ImportExamples = ({ preview: { examples } }) => {
  const { t } = useTranslation();
  const lineOf = usePatientLine();

  return (
    examples.length > 0 && (
      <Section title={t('patients.import.examples')}>
        <Card divided>
          {examples.map(({ line, allergies, ...patient }) => (
            <ListRow
              key={line}
              title={patient.fullName}
              subtitle={[lineOf(patient), patient.address].filter(Boolean).join(' · ')}
            >
              <Text variant="secondary" tone={allergies?.length ? 'danger' : 'muted'}>
                {t(`patients.allergies.${allergyAnswer(allergies)}`, {
                  allergies: allergies?.join(', '),
                })}
              </Text>
            </ListRow>
          ))}
        </Card>
      </Section>
    )
  );
};

export default ImportExamples;
