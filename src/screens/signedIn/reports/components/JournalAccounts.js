import { ACCOUNT_GROUPS } from '@ambervial/domain/books/accounts';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '../../../../components';
import JournalLines from './JournalLines';
import ReportSheet from './ReportSheet';

const AccountChanges = ({ accounts }) => {
  const { t } = useTranslation();

  return (
    <>
      <Text variant="secondary">{t('books.changes')}</Text>
      <Card divided>
        {Object.entries(ACCOUNT_GROUPS).map(([group, names]) => {
          const lines = accounts.filter(({ account }) => names.includes(account));
          return (
            lines.length > 0 && (
              <JournalLines key={group} title={t(`books.group.${group}`)} lines={lines} />
            )
          );
        })}
      </Card>
    </>
  );
};

const JournalAccounts = props => (
  <ReportSheet
    {...props}
    report="journal"
    isEmpty={({ items }) => items.length === 0}
    render={({ totals }) => <AccountChanges {...totals} />}
  />
);

export default JournalAccounts;
