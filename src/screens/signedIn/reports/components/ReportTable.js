import { useTranslation } from 'react-i18next';
import { useReportInfiniteQuery } from '../../../../api/reports';
import { FilterBar, PagedTable, Row, ShareButton, Stat } from '../../../../components';
import { useFreshOnFocus } from '../../../../hooks/useFreshOnFocus';

/** A report's filters (the children), export, totals and rows. `statsOf` turns its totals into Stat props. */
const ReportTable = ({ report, params, statsOf, children, ...table }) => {
  const { t } = useTranslation();
  const rows = useFreshOnFocus(useReportInfiniteQuery({ report, ...params }));
  const totals = rows.currentData?.pages[0].totals;

  return (
    <>
      <FilterBar
        action={
          <ShareButton
            format="csv"
            url={`/reports/${report}`}
            params={params}
            fileName={t(`reports.file.${report}`, params)}
          />
        }
      >
        {children}
      </FilterBar>
      <PagedTable
        {...table}
        query={rows}
        summary={
          totals && (
            <Row wrap align="stretch" padding={4}>
              {statsOf(totals).map(stat => (
                <Stat key={stat.label} {...stat} />
              ))}
            </Row>
          )
        }
      />
    </>
  );
};

export default ReportTable;
