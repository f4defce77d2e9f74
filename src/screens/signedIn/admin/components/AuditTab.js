import { AUDIT_TOPICS, topicOf } from '@ambervial/domain/admin/auditTopics';
import { LIMITS } from '@ambervial/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { useMembershipsInfiniteQuery } from '../../../../api/staff';
import { useAuditLogsInfiniteQuery } from '../../../../api/tenant';
import {
  BranchFilter,
  Column,
  EmptyState,
  FilterBar,
  IconTile,
  MenuButton,
  PagedList,
  PeriodFilter,
  Row,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useFreshOnFocus } from '../../../../hooks/useFreshOnFocus';
import { useOptions } from '../../../../hooks/useOptions';
import { usePeriod } from '../../../../hooks/usePeriod';
import { describeRole } from '../../workspaces/describeRole';
import { describeAudit } from '../describeAudit';

const ICONS = {
  sales: 'cash-register',
  orders: 'shopping',
  patients: 'account-heart',
  stock: 'archive',
  purchasing: 'truck',
  finance: 'wallet',
  staff: 'badge-account-horizontal',
  settings: 'cog',
};

const AuditTab = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const topics = useOptions('admin.log.topics', Object.keys(AUDIT_TOPICS));
  const people = itemsOf(useMembershipsInfiniteQuery({ limit: LIMITS.pageSize }).data).map(
    member => ({ value: member.id, label: member.staffName, hint: describeRole(member, t) }),
  );
  const [period, periodFilter] = usePeriod();
  const [filters, setFilters] = useState({});
  const filterBy = name => ({
    value: filters[name],
    onChange: value => setFilters({ ...filters, [name]: value }),
  });

  // Work in other sections adds entries without an event, so the log is read again on each return.
  const entries = useFreshOnFocus(
    useAuditLogsInfiniteQuery(
      { ...filters, ...period, timeZone: format.timeZone },
      { refetchOnMountOrArgChange: true },
    ),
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
      <FilterBar>
        <MenuButton
          icon="tune"
          title={t('admin.log.topic')}
          options={[{ label: t('admin.log.anyTopic') }, ...topics]}
          {...filterBy('topic')}
        />
        <MenuButton
          icon="account"
          title={t('admin.log.person')}
          options={[{ label: t('admin.log.anyPerson') }, ...people]}
          {...filterBy('actorId')}
        />
        <PeriodFilter optional {...periodFilter} />
        <BranchFilter {...filterBy('branchId')} />
      </FilterBar>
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
    </>
  );
};

export default AuditTab;
