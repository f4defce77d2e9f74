import { StyleSheet } from 'react-native';
import { useReportInfiniteQuery } from '../../../../api/reports';
import { QueryView, Scroll } from '../../../../components';
import { useFreshOnFocus } from '../../../../hooks/useFreshOnFocus';
import { space } from '../../../../styles/theme';
import NothingBooked from './NothingBooked';
import ReportBar from './ReportBar';

/** A report that its first page tells whole. `render` and `isEmpty` take that page. */
const ReportSheet = ({ render, isEmpty, ...bar }) => {
  const query = useFreshOnFocus(useReportInfiniteQuery({ report: bar.report, ...bar.params }));

  return (
    <>
      <ReportBar {...bar} />
      <QueryView query={query}>
        {({ pages: [page] }) => (
          <Scroll contentStyle={styles.sheet}>
            {isEmpty(page) ? <NothingBooked /> : render(page)}
          </Scroll>
        )}
      </QueryView>
    </>
  );
};

const styles = StyleSheet.create({
  sheet: { paddingTop: space(2) },
});

export default ReportSheet;
