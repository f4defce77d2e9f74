import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import SettingRow from './SettingRow';

const ICONS = { prescriptionMonths: 'file-document', controlledPrescriptionDays: 'lock' };

const DispensingSettings = () => {
  const { t } = useTranslation();
  const { tenant } = useWorkspace();

  return (
    <Section title={t('admin.dispensing.title')}>
      <Card divided>
        {Object.entries(ICONS).map(([name, icon]) => (
          <SettingRow
            key={name}
            name={name}
            icon={icon}
            title={t(`admin.dispensing.${name}.title`)}
            summary={t(`admin.dispensing.${name}.summary`, { count: tenant[name] })}
            label={t('admin.dispensing.validFor')}
            kind="whole"
            suffix={t(`admin.dispensing.${name}.unit`)}
            hint={t('admin.dispensing.validityHint')}
          />
        ))}
      </Card>
    </Section>
  );
};

export default DispensingSettings;
