import { useTranslation } from 'react-i18next';
import { FilterBar, ShareButton } from '../../../../components';

/** A report's filters (the children) and its export. */
const ReportBar = ({ report, params, children }) => {
  const { t } = useTranslation();

  return (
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
  );
};

export default ReportBar;
