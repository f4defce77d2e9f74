import { isActive, PROGRAMS } from '@ambervial/domain/programs/programs';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  Column,
  Icon,
  ListRow,
  Panes,
  QueryView,
  Screen,
  Section,
  Text,
} from '../../../components';
import UrgentBanner from '../readings/components/UrgentBanner';
import { TYPE_ICONS } from '../readings/typeIcons';
import EnrollmentCard from './components/EnrollmentCard';
import NextTask from './components/NextTask';
import ResultCard from './components/ResultCard';
import SharingCard from './components/SharingCard';
import { usePrograms } from './usePrograms';

const ProgramScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { program } = route.params;
  const { query, all } = usePrograms();
  const result = all.find(one => one.program === program);

  return (
    <Screen title={t(`terms.program.${program}`)} subtitle={t('programs.program')}>
      <UrgentBanner />
      <QueryView query={query}>
        {() => (
          <>
            {isActive(result) ? (
              <NextTask result={result} />
            ) : (
              <Banner message={t(result.offered ? 'programs.left' : 'programs.withdrawn')} />
            )}
            <Panes weights={[2, 1]}>
              <Section title={t('programs.progress')}>
                <ResultCard result={result} />
              </Section>
              <Column gap={4}>
                {isActive(result) && <EnrollmentCard result={result} onLeft={navigation.goBack} />}
                <SharingCard result={result} />
                <Section title={t('health.tab.readings')}>
                  <Card divided>
                    {PROGRAMS[program].types.map(type => (
                      <ListRow
                        key={type}
                        title={t(`health.type.${type}`)}
                        leading={<Icon name={TYPE_ICONS[type]} tone="brand" />}
                        trailing={<Icon name="chevron-right" tone="muted" />}
                        onPress={() => navigation.navigate('Measurement', { type })}
                      />
                    ))}
                  </Card>
                </Section>
              </Column>
            </Panes>
          </>
        )}
      </QueryView>
      <Text variant="secondary">{t('common.notMedicalAdvice')}</Text>
    </Screen>
  );
};

export default ProgramScreen;
