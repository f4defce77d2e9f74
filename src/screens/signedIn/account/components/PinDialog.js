import { pinChangeSchema } from '@ambervial/domain/schemas/account';
import { useTranslation } from 'react-i18next';
import { useSetPinMutation } from '../../../../api/account';
import { Field, PasswordDialog } from '../../../../components';

const PinDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const [setPin] = useSetPinMutation();

  return (
    <PasswordDialog
      schema={pinChangeSchema}
      title={t('account.pin.title')}
      message={t('account.pin.message')}
      done={t('account.pin.done')}
      onSubmit={setPin}
      onClose={onClose}
    >
      <Field
        submits
        name="pin"
        kind="pin"
        label={t('account.pin.new')}
        hint={t('account.pinFormat')}
      />
    </PasswordDialog>
  );
};

export default PinDialog;
