import { useTranslation } from 'react-i18next';
import { Column, DetailRow, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import AllergyBanner from './AllergyBanner';
import UsesAppBadge from './UsesAppBadge';

const MergeSide = ({ patient }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { fullName, dob, sex, phone, address, createdAt, notes } = patient;
  const details = {
    dob: dob && format.date(dob),
    sex: sex && t(`account.sexes.${sex}`),
    phone,
    address,
    createdAt: format.date(createdAt),
  };

  return (
    <Column gap={2}>
      <Row wrap gap={2} justify="space-between">
        <Text variant="heading">{fullName}</Text>
        <UsesAppBadge patient={patient} />
      </Row>
      {Object.entries(details).map(([field, value]) => (
        <DetailRow key={field} label={t(`patients.field.${field}`)} value={value} />
      ))}
      <AllergyBanner readOnly patient={patient} />
      {notes && <Text variant="secondary">{notes}</Text>}
    </Column>
  );
};

export default MergeSide;
