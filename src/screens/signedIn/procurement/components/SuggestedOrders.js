import { DEFAULT_DAYS_OF_COVER, USE_WINDOW_DAYS } from '@ambervial/domain/procurement/suggestion';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import {
  useDraftSuggestionsMutation,
  useSuggestedOrdersInfiniteQuery,
} from '../../../../api/purchaseOrders';
import { EmptyState, FilterBar, MenuButton, PagedList, ToolButton } from '../../../../components';
import { useFreshOnFocus } from '../../../../hooks/useFreshOnFocus';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { newId } from '../../../../utils/newId';
import { toast } from '../../../../utils/toast';
import SupplierPicker from '../../suppliers/components/SupplierPicker';
import SuggestionRow from './SuggestionRow';

const COVERS = [14, DEFAULT_DAYS_OF_COVER, 60, 90];

const SuggestedOrders = ({ onDrafted }) => {
  const { t } = useTranslation();
  const { branch, can } = useWorkspace();
  const [daysOfCover, setDaysOfCover] = useState(DEFAULT_DAYS_OF_COVER);
  const [needsSupplier, setNeedsSupplier] = useState(false);
  const request = { branchId: branch.id, daysOfCover };
  const suggestions = useFreshOnFocus(useSuggestedOrdersInfiniteQuery(request));
  const [draftSuggestions] = useDraftSuggestionsMutation();

  // Products that nobody has delivered yet are left over, and the next tap asks who should.
  const draft = async supplier => {
    const { drafts } = await draftSuggestions({
      ...request,
      id: newId(),
      supplierId: supplier?.id,
    }).unwrap();
    if (drafts.length === 0) {
      return setNeedsSupplier(!supplier);
    }
    toast(t('procurement.drafted', { count: drafts.length }));
    return onDrafted(drafts.at(-1).id);
  };

  return (
    <>
      <FilterBar
        action={
          can('write', 'procurement') &&
          itemsOf(suggestions.data).length > 0 && (
            <ToolButton
              kind="primary"
              icon="playlist-plus"
              label={t('procurement.makeDrafts')}
              onPress={draft}
            />
          )
        }
      >
        <MenuButton
          icon="calendar-range"
          title={t('procurement.daysOfCover')}
          options={COVERS.map(days => ({ value: days, label: t('procurement.cover', { days }) }))}
          value={daysOfCover}
          onChange={setDaysOfCover}
        />
      </FilterBar>
      <PagedList
        query={suggestions}
        empty={
          <EmptyState
            icon="checkbox-marked-circle-outline"
            tone="good"
            title={t('procurement.nothingSuggested')}
            message={t('procurement.suggestionMethod', { days: USE_WINDOW_DAYS })}
          />
        }
        renderItem={suggestion => (
          <SuggestionRow suggestion={suggestion} daysOfCover={daysOfCover} />
        )}
      />
      {needsSupplier && (
        <SupplierPicker
          title={t('procurement.whoSupplies')}
          onPick={draft}
          onClose={() => setNeedsSupplier(false)}
        />
      )}
    </>
  );
};

export default SuggestedOrders;
