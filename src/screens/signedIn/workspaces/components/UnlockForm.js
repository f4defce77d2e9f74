import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../../components';
import SecretForm from './SecretForm';

/** Takes the PIN, where the person has one, or the password. The children are further links. */
const UnlockForm = ({ hasPin, children, ...form }) => {
  const { t } = useTranslation();
  const [preferred, setPreferred] = useState('pin');
  const secret = hasPin ? preferred : 'password';
  const other = secret === 'pin' ? 'password' : 'pin';

  return (
    <>
      <SecretForm key={secret} secret={secret} {...form} />
      <Row wrap justify="space-between">
        {hasPin && (
          <Button
            kind="link"
            label={t(`workspaces.lock.use.${other}`)}
            onPress={() => setPreferred(other)}
          />
        )}
        {children}
      </Row>
    </>
  );
};

export default UnlockForm;
