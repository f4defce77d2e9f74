import { usePatientQuery } from '../../../../api/patients';
import { Card, Column, QueryView, Row, Text } from '../../../../components';
import { usePatientLine } from '../usePatientLine';
import AllergyBanner from './AllergyBanner';
import UsesAppBadge from './UsesAppBadge';

/** Who a patient is and what they are allergic to, for the side of a pharmacist's screen. */
const PatientCard = ({ patientId, onEditAllergies, children }) => {
  const lineOf = usePatientLine();

  return (
    <Card>
      <QueryView query={usePatientQuery(patientId)}>
        {patient => (
          <>
            <Column gap={1}>
              <Row wrap gap={2} justify="space-between">
                <Text variant="heading" role="heading" aria-level={2}>
                  {patient.fullName}
                </Text>
                <UsesAppBadge patient={patient} />
              </Row>
              {lineOf(patient) ? <Text variant="secondary">{lineOf(patient)}</Text> : null}
            </Column>
            <AllergyBanner patient={patient} onEdit={onEditAllergies} />
          </>
        )}
      </QueryView>
      {children}
    </Card>
  );
};

export default PatientCard;
