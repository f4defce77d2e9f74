import { AUDIT_TOPICS, topicOf } from '@ambervial/domain/admin/auditTopics';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuditLogsInfiniteQuery } from '../../../../api/tenant';
import {
  Button,
  Chips,
  Column,
  EmptyState,
  IconTile,
  PagedList,
  Row,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { describeAudit } from '../describeAudit';
import AuditFilterDialog from './AuditFilterDialog';

const ICONS = {
  sales: 'point-of-sale',
  orders: 'shopping-bag',
  stock: 'inventory',
  purchasing: 'local-shipping',
  finance: 'account-balance-wallet',
  staff: 'badge',
  settings: 'settings',
};

const AuditTab = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const [topic, setTopic] = useState();
  const [filters, setFilters] = useState({});
  const [isFiltering, setFiltering] = useState(false);
  const count = Object.values(filters).filter(Boolean).length;
  // Work in other sections adds entries without an event, so the log is read again on each return.
  const entries = useAuditLogsInfiniteQuery(
    { ...filters, topic, timeZone: format.timeZone },
    { skip: !useIsFocused(), refetchOnMountOrArgChange: true },
  );

  const renderEntry = entry => (
    <Row accessible padding={3}>
      <IconTile icon={ICONS[topicOf(entry.entity)]} tone="muted" size={44} />
      <Column grow gap={0.5}>
        <Text>{describeAudit(entry, t, format)}</Text>
        <Text variant="secondary">
          {[format.recent(entry.at), entry.branchName].filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Row>
  );

  return (
    <>
      <Row>
        <Column grow>
          <Chips
            scroll
            label={t('admin.log.topic')}
            options={[undefined, ...Object.keys(AUDIT_TOPICS)].map(value => ({
              value,
              label: t(`admin.log.topics.${value ?? 'all'}`),
            }))}
            value={topic}
            onChange={setTopic}
          />
        </Column>
        <Button
          kind="secondary"
          icon="tune"
          label={count > 0 ? `${t('admin.log.filter')} (${count})` : t('admin.log.filter')}
          onPress={() => setFiltering(true)}
        />
      </Row>
      <PagedList
        query={entries}
        empty={
          <EmptyState
            icon="history"
            title={t('admin.log.empty')}
            message={t('admin.log.emptyHint')}
          />
        }
        renderItem={renderEntry}
      />
      {isFiltering && (
        <AuditFilterDialog
          filters={filters}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </>
  );
};

export default AuditTab;
