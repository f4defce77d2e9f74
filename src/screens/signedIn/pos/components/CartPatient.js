import { useTranslation } from 'react-i18next';
import { Icon, IconButton, Row, Text } from '../../../../components';
import { useTill } from '../useTill';

const CartPatient = ({ cart, disabled }) => {
  const { t } = useTranslation();
  const till = useTill();
  const name = cart.patient.fullName;

  return (
    <Row gap={2}>
      <Icon name="account-heart" tone="muted" />
      <Text grow bold>
        {t('patients.sale.for', { name })}
      </Text>
      <IconButton
        icon="close"
        tone="muted"
        label={t('patients.sale.remove', { name })}
        disabled={disabled}
        onPress={() => till.change(cart, { patient: undefined })}
      />
    </Row>
  );
};

export default CartPatient;
