import { useReportInfiniteQuery } from '../../../../api/reports';
import { PagedTable, Stat, Tiles } from '../../../../components';
import { useFreshOnFocus } from '../../../../hooks/useFreshOnFocus';
import ReportBar from './ReportBar';

/** A report's filters (the children), export, totals and rows. `statsOf` turns its totals into Stat props. */
const ReportTable = ({ report, params, statsOf, children, ...table }) => {
  const rows = useFreshOnFocus(useReportInfiniteQuery({ report, ...params }));
  const totals = rows.currentData?.pages[0].totals;

  return (
    <>
      <ReportBar report={report} params={params}>
        {children}
      </ReportBar>
      <PagedTable
        {...table}
        query={rows}
        summary={
          totals && (
            <Tiles padding={4}>
              {statsOf(totals).map(stat => (
                <Stat key={stat.label} {...stat} />
              ))}
            </Tiles>
          )
        }
      />
    </>
  );
};

export default ReportTable;
