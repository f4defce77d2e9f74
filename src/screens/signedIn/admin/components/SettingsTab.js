import { runsWholePharmacy } from '@ambervial/domain/admin/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTenantQuery } from '../../../../api/tenant';
import { Banner, Card, Column, Panes, Section } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import MenuRow from '../../workspaces/components/MenuRow';
import { countryName } from '../../workspaces/places';
import Checklist from './Checklist';
import ClosePharmacyDialog from './ClosePharmacyDialog';
import DispensingSettings from './DispensingSettings';
import PricingSettings from './PricingSettings';
import ReceiptSettings from './ReceiptSettings';
import ServiceToggles from './ServiceToggles';
import SettingRow from './SettingRow';

const SetUpSteps = () => <Checklist checklist={useTenantQuery().data?.checklist} />;

const SettingsTab = () => {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { tenant, membership } = useWorkspace();
  const mayChange = runsWholePharmacy(membership);
  const listing = tenant.approvedAt ? 'listed' : 'waiting';

  return (
    <Panes>
      <Column gap={6}>
        {mayChange ? <SetUpSteps /> : <Banner message={t('admin.readOnly')} />}
        <Section title={t('admin.pharmacy')}>
          <Banner
            tone={tenant.approvedAt ? 'good' : 'info'}
            title={t(`admin.listing.${listing}.title`)}
            message={t(`admin.listing.${listing}.message`)}
          />
          {tenant.approvedName ? (
            <Banner message={t('admin.listing.renamed', { name: tenant.approvedName })} />
          ) : null}
          <Card divided>
            <SettingRow
              name="name"
              icon="storefront"
              title={t('admin.pharmacyName')}
              summary={[
                tenant.name,
                countryName(tenant.country, i18n.resolvedLanguage),
                tenant.currency,
              ].join(' · ')}
              label={t('admin.newName')}
            />
            <SettingRow
              name="discountLimitPercent"
              icon="percent"
              title={t('admin.discount.title')}
              summary={t('admin.discount.summary', {
                limit: format.number(tenant.discountLimitPercent),
              })}
              label={t('admin.discount.label')}
              kind="decimal"
              suffix="%"
              hint={t('admin.discount.hint')}
            />
            <SettingRow
              name="idleLockMinutes"
              icon="lock-clock"
              title={t('admin.idle.title')}
              summary={t('admin.idle.summary', { count: tenant.idleLockMinutes })}
              label={t('admin.idle.label')}
              kind="whole"
              suffix={t('admin.idle.unit')}
              hint={t('admin.idle.hint')}
            />
            <MenuRow
              icon="shield-plus"
              title={t('insurers.title')}
              subtitle={t('insurers.setUpHint')}
              onPress={() => navigation.navigate('Insurers')}
            />
            {mayChange && (
              <MenuRow
                icon="book-open-variant"
                title={t('books.codes.title')}
                subtitle={t('books.codes.summary')}
                onPress={() => navigation.navigate('AccountCodes')}
              />
            )}
          </Card>
        </Section>
        <DispensingSettings />
        <ReceiptSettings />
      </Column>
      <Column gap={6}>
        <PricingSettings disabled={!mayChange} />
        <ServiceToggles disabled={!mayChange} />
        {mayChange && (
          <Card divided>
            <MenuRow
              icon="domain-off"
              tone="danger"
              title={t('admin.closure.title')}
              opens={ClosePharmacyDialog}
            />
          </Card>
        )}
      </Column>
    </Panes>
  );
};

export default SettingsTab;
