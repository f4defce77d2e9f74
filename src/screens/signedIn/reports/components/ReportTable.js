import { useTranslation } from 'react-i18next';
import { useReportInfiniteQuery } from '../../../../api/reports';
import { PagedTable, Row, ShareButton, Stat } from '../../../../components';
import { useFreshOnFocus } from '../../../../hooks/useFreshOnFocus';

/** A report's filters (the children), export, totals and rows. `statsOf` turns its totals into Stat props. */
const ReportTable = ({ report, params, statsOf, children, ...table }) => {
  const { t } = useTranslation();
  const rows = useFreshOnFocus(useReportInfiniteQuery({ report, ...params }));
  const totals = rows.currentData?.pages[0].totals;
  const file = {
    url: `/reports/${report}`,
    params: { ...params, format: 'csv' },
    name: t(`reports.file.${report}`, params),
  };

  return (
    <>
      <Row wrap>
        {children}
        <ShareButton icon="file-download" label={t('common.exportCsv')} file={file} />
      </Row>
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
