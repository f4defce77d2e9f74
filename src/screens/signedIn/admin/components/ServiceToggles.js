import { PROGRAM_NAMES } from '@ambervial/domain/programs/programs';
import { useTranslation } from 'react-i18next';
import { useChangeTenantMutation } from '../../../../api/tenant';
import { Card, Column, Section, Text, Toggle } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const SERVICES = ['deliveryEnabled', 'locationSecurity'];

const ServiceToggles = ({ disabled }) => {
  const { t } = useTranslation();
  const { tenant } = useWorkspace();
  const [change] = useChangeTenantMutation();
  const isOffered = program => tenant.programsEnabled.includes(program);
  const offer = (program, isOn) =>
    change({
      programsEnabled: PROGRAM_NAMES.filter(other => (other === program ? isOn : isOffered(other))),
    });

  return (
    <Column gap={6}>
      <Section title={t('admin.services')}>
        <Card>
          {SERVICES.map(name => (
            <Toggle
              key={name}
              label={t(`admin.${name}.label`)}
              hint={t(`admin.${name}.hint`)}
              value={tenant[name]}
              disabled={disabled}
              onChange={isOn => change({ [name]: isOn })}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('admin.programs')}>
        <Card gap={1}>
          <Text variant="secondary">{t('admin.programsHint')}</Text>
          {PROGRAM_NAMES.map(program => (
            <Toggle
              key={program}
              label={t(`terms.program.${program}`)}
              value={isOffered(program)}
              disabled={disabled}
              onChange={isOn => offer(program, isOn)}
            />
          ))}
        </Card>
      </Section>
    </Column>
  );
};

export default ServiceToggles;
