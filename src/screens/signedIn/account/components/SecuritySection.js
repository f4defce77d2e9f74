import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import MenuRow from '../../workspaces/components/MenuRow';
import ChangePasswordDialog from './ChangePasswordDialog';
import PinDialog from './PinDialog';

const SecuritySection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile, memberships } = useWorkspace();

  return (
    <Section title={t('account.security')}>
      <Card divided>
        <MenuRow icon="lock" title={t('account.password.change')} opens={ChangePasswordDialog} />
        {memberships.length > 0 && (
          <MenuRow
            icon="dialpad"
            title={t(profile.hasPin ? 'account.pin.change' : 'account.pin.set')}
            subtitle={t('account.pin.purpose')}
            opens={PinDialog}
          />
        )}
        <MenuRow
          isPrivate
          icon="devices"
          title={t('account.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
      </Card>
    </Section>
  );
};

export default SecuritySection;
