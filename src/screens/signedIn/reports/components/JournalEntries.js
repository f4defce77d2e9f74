import { useTranslation } from 'react-i18next';
import { useJournalEntriesInfiniteQuery } from '../../../../api/reports';
import { PagedList } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useFreshOnFocus } from '../../../../hooks/useFreshOnFocus';
import JournalLines from './JournalLines';
import NothingBooked from './NothingBooked';
import ReportBar from './ReportBar';

const Entry = ({ kind, date, branchName, reference, lines }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <JournalLines
      title={t(`books.kind.${kind}`)}
      subtitle={[format.date(date), branchName, reference].filter(Boolean).join(' · ')}
      lines={lines}
    />
  );
};

const renderEntry = entry => <Entry {...entry} />;

const JournalEntries = props => {
  const entries = useFreshOnFocus(useJournalEntriesInfiniteQuery(props.params));

  return (
    <>
      <ReportBar {...props} report="journal" />
      <PagedList
        query={entries}
        keyOf={entry => entry.entryId}
        renderItem={renderEntry}
        empty={<NothingBooked />}
      />
    </>
  );
};

export default JournalEntries;
