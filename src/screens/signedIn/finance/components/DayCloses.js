import { useTranslation } from 'react-i18next';
import { useDayClosesInfiniteQuery } from '../../../../api/finance';
import { EmptyState, ListRow, PagedList, ShareButton, SplitView } from '../../../../components';
import DifferenceBadge from '../../../../components/cash/DifferenceBadge';
import { useFormat } from '../../../../hooks/useFormat';
import DayCloseDetail from './DayCloseDetail';

const DayCloses = ({ branchId, openClose: open, onShowClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const closes = useDayClosesInfiniteQuery({ branchId });

  return (
    <SplitView
      detailWidth={440}
      detailTitle={open && t('finance.closeTitle', { date: format.date(open.date) })}
      detail={open && <DayCloseDetail close={open} />}
      detailFooter={
        open && (
          <ShareButton
            format="pdf"
            url={`/day-closes/${open.id}`}
            fileName={t('finance.closeFile', { date: open.date })}
          />
        )
      }
      list={closes}
      onOpen={onShowClose}
      onClose={() => onShowClose(undefined)}
    >
      <PagedList
        query={closes}
        empty={
          <EmptyState
            icon="lock"
            title={t('finance.noCloses')}
            message={t('finance.noClosesHint')}
          />
        }
        renderItem={close => (
          <ListRow
            title={`${format.weekday(close.date)} ${format.date(close.date)}`}
            subtitle={t('finance.countedBy', {
              name: close.staffName,
              amount: format.money(close.countedCash),
            })}
            trailing={<DifferenceBadge diff={close.diff} />}
            selected={close.id === open?.id}
            onPress={() => onShowClose(close)}
          />
        )}
      />
    </SplitView>
  );
};

export default DayCloses;
