import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, Card, IconTile, WelcomeFrame } from '../../../components';
import { firstRunMoved } from '../../../redux/slices/workspaceSlice';
import { colors } from '../../../styles/theme';
import InviteCodeDialog from './components/InviteCodeDialog';
import MenuRow from './components/MenuRow';

const FirstRunScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <WelcomeFrame title={t('workspaces.firstRun.title')} message={t('workspaces.firstRun.message')}>
      <Card divided style={styles.choices}>
        <MenuRow
          title={t('workspaces.firstRun.medicines')}
          subtitle={t('workspaces.firstRun.medicinesHint')}
          leading={<IconTile icon="medication" tone="brand" />}
          onPress={() => dispatch(firstRunMoved('medicines'))}
        />
        <MenuRow
          title={t('workspaces.firstRun.join')}
          subtitle={t('workspaces.firstRun.joinHint')}
          leading={<IconTile icon="account-group" tone="good" />}
          opens={InviteCodeDialog}
        />
        <MenuRow
          title={t('workspaces.firstRun.open')}
          subtitle={t('workspaces.create.hint')}
          leading={<IconTile icon="storefront" tone="info" />}
          onPress={() => navigation.navigate('CreatePharmacy')}
        />
      </Card>
      <Button
        kind="link"
        label={t('workspaces.firstRun.skip')}
        onPress={() => dispatch(firstRunMoved(null))}
      />
    </WelcomeFrame>
  );
};

const styles = StyleSheet.create({
  choices: { borderWidth: 1, borderColor: colors.outline },
});

export default FirstRunScreen;
