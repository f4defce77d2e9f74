import { ANSWERS, linesMatching } from '@ambervial/domain/insurance/claims';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaimQuery, useInsurerQuery } from '../../../api/insurers';
import {
  EmptyState,
  LoadedScreen,
  MenuButton,
  Screen,
  SearchBar,
  ShareButtons,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useOptions } from '../../../hooks/useOptions';
import { useSearch } from '../../../hooks/useSearch';
import AnswerDialog from './components/AnswerDialog';
import ClaimActions from './components/ClaimActions';
import ClaimBadge from './components/ClaimBadge';
import ClaimLines from './components/ClaimLines';
import ClaimSummary from './components/ClaimSummary';

const FILTERS = ['waiting', ...ANSWERS];

const ClaimScreen = ({ route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useClaimQuery(route.params.id);
  const insurer = useInsurerQuery(route.params.insurerId).currentData;
  const [q, search] = useSearch();
  const [outcome, setOutcome] = useState(null);
  const outcomes = [
    { value: null, label: t('insurers.claim.anyAnswer') },
    ...useOptions('insurers.answer.choice', FILTERS),
  ];
  const [answering, setAnswering] = useState();

  const headingOf = claim => ({
    title: t('insurers.claimTitle', { reference: claim.reference }),
    subtitle: `${claim.insurerName} · ${format.period(claim)}`,
    badge: <ClaimBadge claim={claim} />,
  });

  const cancelled = claim => (
    <Screen {...headingOf(claim)}>
      <EmptyState
        icon="file-cancel-outline"
        title={t('balances.cancelledBecause', { reason: claim.cancelReason })}
        message={t('insurers.claim.cancelledHint')}
      />
    </Screen>
  );

  const standing = claim => {
    const lines = linesMatching(claim.lines, { q, outcome });
    return (
      <Screen
        fixed
        {...headingOf(claim)}
        action={
          <ShareButtons
            url={`/claims/${claim.id}`}
            nameOf={type => t('insurers.fileName', { reference: claim.reference, type })}
          />
        }
        footer={<ClaimActions {...{ claim, lines }} onAnswer={setAnswering} />}
      >
        <SearchBar label={t('insurers.claim.search')} {...search}>
          <MenuButton
            title={t('insurers.answer.title')}
            icon="filter-variant"
            options={outcomes}
            value={outcome}
            onChange={setOutcome}
          />
        </SearchBar>
        <ClaimLines
          {...{ query, lines }}
          summary={<ClaimSummary {...{ claim, insurer }} />}
          onPress={line => setAnswering([line])}
        />
        {answering && (
          <AnswerDialog
            claim={claim}
            lines={answering}
            onBooked={() => search.onChange('')}
            onClose={() => setAnswering(undefined)}
          />
        )}
      </Screen>
    );
  };

  return (
    <LoadedScreen title={t('insurers.column.claim')} query={query}>
      {claim => (claim.cancelReason ? cancelled(claim) : standing(claim))}
    </LoadedScreen>
  );
};

export default ClaimScreen;
