import { describeContents } from '@ambervial/domain/labels/describeLabels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../api/api';
import { useOwingsInfiniteQuery } from '../../../api/owings';
import { EmptyState, ListRow, PagedList, Row, SplitView, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useWorkspace } from '../../../hooks/useWorkspace';
import OwingActions from './OwingActions';
import OwingBadge from './OwingBadge';
import OwingDetail from './OwingDetail';

const OwingsTab = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { branch, can } = useWorkspace();
  const owings = useOwingsInfiniteQuery({ branchId: branch.id });
  const [openId, setOpenId] = useState();
  const open = itemsOf(owings.currentData).find(owing => owing.id === openId);

  return (
    <SplitView
      detailWidth={460}
      detailTitle={open?.patientName}
      detail={open && <OwingDetail owing={open} />}
      detailFooter={open && can('write', 'patients') && <OwingActions key={open.id} owing={open} />}
      list={owings}
      onOpen={owing => setOpenId(owing.id)}
      onClose={() => setOpenId(undefined)}
    >
      <PagedList
        query={owings}
        empty={
          <EmptyState
            icon="check-circle-outline"
            title={t('owings.empty')}
            message={t('owings.emptyHint')}
          />
        }
        renderItem={owing => (
          <ListRow
            title={owing.patientName}
            selected={owing.id === openId}
            onPress={() => setOpenId(owing.id)}
          >
            <Text>{describeContents(owing.owedUnits, owing.product, format)}</Text>
            <Row wrap gap={2}>
              <OwingBadge owing={owing} />
              <Text variant="secondary">
                {[format.date(owing.since), owing.phone].filter(Boolean).join(' · ')}
              </Text>
            </Row>
          </ListRow>
        )}
      />
    </SplitView>
  );
};

export default OwingsTab;
