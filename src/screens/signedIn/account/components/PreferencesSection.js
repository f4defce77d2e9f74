import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Section } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { space } from '../../../../styles/theme';
import ConnectedHealthToggle from '../../health/components/ConnectedHealthToggle';
import MenuRow from '../../workspaces/components/MenuRow';
import { zoneName } from '../../workspaces/places';
import LanguageDialog from './LanguageDialog';
import MyPharmacyRow from './MyPharmacyRow';
import PrintersRow from './PrintersRow';
import TimeZoneDialog from './TimeZoneDialog';
import UnitsDialog from './UnitsDialog';

const PreferencesSection = ({ isPersonal }) => {
  const { t } = useTranslation();
  const { profile, can } = useWorkspace();
  const { language, timeZone, glucoseUnit, acrUnit } = profile;

  return (
    <Section title={t('account.preferences')}>
      <Card divided>
        <MenuRow
          icon="web"
          title={t('account.language')}
          subtitle={t('account.languageName')}
          opens={LanguageDialog}
        />
        {isPersonal && (
          <MenuRow
            icon="clock-outline"
            title={t('account.timeZone')}
            subtitle={zoneName(timeZone, language)}
            opens={TimeZoneDialog}
          />
        )}
        {(isPersonal || can('read', 'followUp')) && (
          <MenuRow
            icon="ruler"
            title={t('account.units.title')}
            subtitle={t('account.units.summary', { glucoseUnit, acrUnit })}
            opens={UnitsDialog}
          />
        )}
        {isPersonal ? <MyPharmacyRow /> : <PrintersRow />}
        {isPersonal && (
          <Column style={styles.toggle}>
            <ConnectedHealthToggle />
          </Column>
        )}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: space(4), paddingVertical: space(2.5) },
});

export default PreferencesSection;
