import { PROGRAM_NAMES } from '@ambervial/domain/programs/programs';
import { useTranslation } from 'react-i18next';
import { useMeQuery } from '../../../../api/me';
import { useChangeTenantMutation } from '../../../../api/tenant';
import { Card, Section, Text, Toggle } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const SERVICES = ['deliveryEnabled', 'locationSecurity'];

const ServiceToggles = ({ disabled }) => {
  const { t } = useTranslation();
  const { tenant } = useWorkspace();
  const { isFetching } = useMeQuery();
  const [change, { isLoading, isSuccess, originalArgs }] = useChangeTenantMutation();
  // A change shows while it is on its way, so that a quick second tap builds on it.
  const settings = { ...tenant, ...((isLoading || (isSuccess && isFetching)) && originalArgs) };

  const isOffered = program => settings.programsEnabled.includes(program);
  const offer = (program, isOn) =>
    change({
      programsEnabled: PROGRAM_NAMES.filter(other => (other === program ? isOn : isOffered(other))),
    });

  return (
    <>
      <Section title={t('admin.services')}>
        <Card>
          {SERVICES.map(name => (
            <Toggle
              key={name}
              label={t(`admin.${name}.label`)}
              hint={t(`admin.${name}.hint`)}
              value={settings[name]}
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
    </>
  );
};

export default ServiceToggles;
