import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../../components';
import ResultCard from './ResultCard';

const ProgramSummaries = ({ results }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('programs.yours')}>
      {results.map(result => (
        <ResultCard
          compact
          key={result.program}
          result={result}
          onOpen={() => navigation.navigate('Program', { program: result.program })}
        />
      ))}
    </Section>
  );
};

export default memo(ProgramSummaries);
