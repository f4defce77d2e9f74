import { PROGRAM_NAMES } from '@ambervial/domain/programs/programs';
import { useTranslation } from 'react-i18next';
import { Card, Section, Text } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import SettingToggle from './SettingToggle';

const SERVICES = ['deliveryEnabled', 'locationSecurity', 'shiftsEnabled'];

const ServiceToggles = ({ disabled }) => {
  const { t } = useTranslation();
  const { tenant } = useWorkspace();

  return (
    <>
      <Section title={t('admin.services')}>
        <Card>
          {SERVICES.map(name => (
            <SettingToggle
              key={name}
              label={t(`admin.${name}.label`)}
              hint={t(`admin.${name}.hint`)}
              value={tenant[name]}
              disabled={disabled}
              changesFor={isOn => ({ [name]: isOn })}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('admin.programs')}>
        <Card gap={1}>
          <Text variant="secondary">{t('admin.programsHint')}</Text>
          {PROGRAM_NAMES.map(program => (
            <SettingToggle
              key={program}
              label={t(`terms.program.${program}`)}
              value={tenant.programsEnabled.includes(program)}
              disabled={disabled}
              changesFor={isOn => ({ programs: { [program]: isOn } })}
            />
          ))}
        </Card>
      </Section>
    </>
  );
};

export default ServiceToggles;
