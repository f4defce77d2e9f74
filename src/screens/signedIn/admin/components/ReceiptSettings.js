import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PrintersRow from '../../account/components/PrintersRow';
import SettingRow from './SettingRow';

const NUMBER_ICONS = { taxNumber: 'bank', licenceNumber: 'certificate' };

const ReceiptSettings = () => {
  const { t } = useTranslation();
  const { tenant } = useWorkspace();

  return (
    <Section title={t('printing.settings.title')}>
      <Card divided>
        {Object.entries(NUMBER_ICONS).map(([name, icon]) => (
          <SettingRow
            key={name}
            name={name}
            icon={icon}
            title={t(`printing.settings.${name}`)}
            summary={tenant[name] ?? t('printing.settings.notSet')}
            label={t('printing.settings.number')}
            kind="code"
            hint={t('printing.settings.numberHint')}
          />
        ))}
        <SettingRow
          name="receiptFooter"
          icon="receipt-text-outline"
          title={t('printing.settings.footer')}
          summary={tenant.receiptFooter ?? t('sales.receipt.thanks')}
          label={t('printing.settings.footerText')}
          kind="long"
          submits={false}
          hint={t('printing.settings.footerHint')}
        />
        <PrintersRow />
      </Card>
    </Section>
  );
};

export default ReceiptSettings;
