import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useClaimsInfiniteQuery } from '../../../../api/insurers';
import { Column, EmptyState, ListRow, PagedList, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import ClaimBadge from './ClaimBadge';

const ClaimList = ({ insurerId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <PagedList
      query={useClaimsInfiniteQuery({ insurerId })}
      empty={
        <EmptyState
          icon="file-document-outline"
          title={t('insurers.claim.none')}
          message={t('insurers.claim.noneHint')}
        />
      }
      renderItem={claim => (
        <ListRow
          title={t('insurers.claimTitle', { reference: claim.reference })}
          subtitle={`${format.period(claim)} · ${claim.cancelReason ?? t('insurers.sales', { count: claim.saleCount })}`}
          trailing={
            <Column gap={1} align="flex-end">
              {!claim.cancelReason && <Text bold>{format.money(claim.total)}</Text>}
              <ClaimBadge claim={claim} />
            </Column>
          }
          onPress={() => navigation.navigate('Claim', { id: claim.id, insurerId })}
        />
      )}
    />
  );
};

export default ClaimList;
