import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import SecretForm from './SecretForm';

/** Takes the PIN, where the person has one, or the password. The children are further links. */
const UnlockForm = ({ children, ...form }) => {
  const { t } = useTranslation();
  const { hasPin } = useWorkspace().profile;
  const [secret, setSecret] = useState(hasPin ? 'pin' : 'password');
  const other = secret === 'pin' ? 'password' : 'pin';

  return (
    <>
      <SecretForm key={secret} secret={secret} {...form} />
      <Row wrap justify="space-between">
        {hasPin && (
          <Button
            kind="link"
            label={t(`workspaces.lock.use.${other}`)}
            onPress={() => setSecret(other)}
          />
        )}
        {children}
      </Row>
    </>
  );
};

export default UnlockForm;
