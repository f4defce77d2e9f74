import { useTranslation } from 'react-i18next';
import { Column, Icon, Row, Text } from '../../../../components';

const SupplierContact = ({ supplier: { contact, phone, email, address, daysToPay, terms } }) => {
  const { t } = useTranslation();
  const lines = Object.entries({
    [phone ? 'phone-outline' : 'account-outline']: [phone, contact],
    'email-outline': [email],
    'map-marker-outline': [address],
    'calendar-clock-outline': [
      daysToPay !== null && t('suppliers.payWithin', { count: daysToPay }),
      terms,
    ],
  })
    .map(([icon, parts]) => ({ icon, words: parts.filter(Boolean).join(' · ') }))
    .filter(line => line.words);

  return (
    lines.length > 0 && (
      <Column gap={1}>
        {lines.map(({ icon, words }) => (
          <Row key={icon} gap={2}>
            <Icon name={icon} size={18} tone="muted" />
            <Text grow selectable variant="secondary">
              {words}
            </Text>
          </Row>
        ))}
      </Column>
    )
  );
};

export default SupplierContact;
