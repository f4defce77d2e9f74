import { useReportInfiniteQuery } from '../../../../api/reports';
import { QueryView, Scroll } from '../../../../components';
import { useFreshOnFocus } from '../../../../hooks/useFreshOnFocus';
import NothingBooked from './NothingBooked';
import ReportBar from './ReportBar';

/** A report that its first page tells whole. `render` and `isEmpty` take that page. */
const ReportSheet = ({ render, isEmpty, ...bar }) => {
  const query = useFreshOnFocus(useReportInfiniteQuery({ report: bar.report, ...bar.params }));

  return (
    <>
      <ReportBar {...bar} />
      <QueryView query={query}>
        {({ pages: [page] }) => <Scroll>{isEmpty(page) ? <NothingBooked /> : render(page)}</Scroll>}
      </QueryView>
    </>
  );
};

export default ReportSheet;
