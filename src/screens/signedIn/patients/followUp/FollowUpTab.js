import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { useFollowUpsInfiniteQuery } from '../../../../api/followUps';
import { Button, EmptyState, PagedList, Text } from '../../../../components';
import { useIsVisible } from '../../../../hooks/useIsVisible';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import RecordSplitView from '../components/RecordSplitView';
import CallBanner from './CallBanner';
import FollowUpRow from './FollowUpRow';
import OutcomeDialog from './OutcomeDialog';

// A reading at home sends staff no event.
const REFRESH_MS = 60000;

const FollowUpTab = ({ openId, onOpen }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const isVisible = useIsVisible();
  const [calling, setCalling] = useState();
  // People are told of each look at their readings, so nothing is asked for while nobody is looking.
  const query = useFollowUpsInfiniteQuery(isVisible ? { branchId: branch.id } : skipToken, {
    pollingInterval: REFRESH_MS,
  });
  // An answer that cannot be refreshed may hold readings that are no longer shared.
  const data = query.isError ? undefined : query.currentData;
  const open = itemsOf(data).find(row => row.patientId === openId);

  return (
    <>
      <RecordSplitView
        openId={openId}
        hint={t('followUp.noneOpenHint')}
        banner={open && <CallBanner row={open} />}
        footer={
          open && (
            <Button
              icon="phone-check"
              label={t('followUp.record')}
              onPress={() => setCalling(open)}
            />
          )
        }
        onClose={() => onOpen(undefined)}
      >
        <Text variant="secondary">{t('followUp.notWatched')}</Text>
        <PagedList
          query={{ ...query, data, currentData: data }}
          keyOf={row => row.patientId}
          empty={
            <EmptyState
              icon="check-circle-outline"
              title={t('followUp.empty')}
              message={t('followUp.emptyHint')}
            />
          }
          renderItem={row => (
            <FollowUpRow
              row={row}
              selected={row === open}
              onPress={() => onOpen({ id: row.patientId })}
            />
          )}
        />
      </RecordSplitView>
      {calling && <OutcomeDialog row={calling} onClose={() => setCalling(undefined)} />}
    </>
  );
};

export default FollowUpTab;
