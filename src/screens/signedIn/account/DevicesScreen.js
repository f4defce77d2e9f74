import { useTranslation } from 'react-i18next';
import { useMyDevicesInfiniteQuery, useSignOutDeviceMutation } from '../../../api/account';
import { Badge, Button, Icon, ListRow, PagedList, Screen, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';

const DevicesScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const devices = useMyDevicesInfiniteQuery();
  const [signOut] = useSignOutDeviceMutation();

  const renderDevice = ({ id, deviceName, createdAt, isCurrent }) => {
    const name = deviceName ?? t('account.devices.unnamed');
    return (
      <ListRow
        leading={<Icon name="tablet" tone="muted" />}
        title={name}
        subtitle={t('account.devices.since', { when: format.dateTime(createdAt) })}
        trailing={isCurrent && <Badge tone="good" label={t('account.devices.current')} />}
        action={
          !isCurrent && (
            <Button
              kind="link"
              label={t('account.devices.signOut')}
              accessibleName={t('account.devices.signOutOf', { name })}
              onPress={() => signOut(id)}
            />
          )
        }
      />
    );
  };

  return (
    <Screen fixed narrow title={t('account.devices.title')}>
      <Text tone="muted">{t('account.devices.hint')}</Text>
      <PagedList query={devices} renderItem={renderDevice} />
    </Screen>
  );
};

export default DevicesScreen;
