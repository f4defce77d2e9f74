import { isActive } from '@ambervial/domain/programs/programs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, OptionsDialog, Panes, QueryView, Row } from '../../../../components';
import { usePrograms } from '../usePrograms';
import NoPrograms from './NoPrograms';
import ProgramOffer from './ProgramOffer';
import ResultCard from './ResultCard';
import TargetsDialog from './TargetsDialog';

const ProgramList = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, all } = usePrograms();
  const [joining, setJoining] = useState();
  const [showsEarlier, setShowsEarlier] = useState(false);
  const offered = all.filter(result => result.offered);
  const earlier = all.filter(result => result.enrollment && !isActive(result));
  const open = program => navigation.navigate('Program', { program });

  return (
    <QueryView query={query}>
      {() => (
        <>
          {offered.length === 0 && <NoPrograms />}
          <Panes gap={4}>
            {offered.map(result =>
              isActive(result) ? (
                <ResultCard
                  key={result.program}
                  result={result}
                  onOpen={() => open(result.program)}
                />
              ) : (
                <ProgramOffer
                  key={result.program}
                  program={result.program}
                  onJoin={() => setJoining(result)}
                />
              ),
            )}
          </Panes>
          {earlier.length > 0 && (
            <Row>
              <Button
                kind="link"
                icon="history"
                label={t('programs.earlier')}
                onPress={() => setShowsEarlier(true)}
              />
            </Row>
          )}
          {joining && (
            <TargetsDialog
              result={joining}
              onSaved={() => open(joining.program)}
              onClose={() => setJoining(undefined)}
            />
          )}
          {showsEarlier && (
            <OptionsDialog
              title={t('programs.earlier')}
              options={earlier.map(({ program }) => ({
                value: program,
                label: t(`terms.program.${program}`),
              }))}
              onChange={open}
              onClose={() => setShowsEarlier(false)}
            />
          )}
        </>
      )}
    </QueryView>
  );
};

export default ProgramList;
