import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, ListRow, Row, Scroll, SplitView } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import BranchDetail from './BranchDetail';

const BranchesTab = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const { branch, branches } = useWorkspace();
  const [openId, setOpenId] = useState(isPhone ? undefined : branch.id);
  const open = branches.find(({ id }) => id === openId);

  return (
    <SplitView
      detailWidth={460}
      detailTitle={open?.name}
      detail={open && <BranchDetail branch={open} />}
      detailFooter={
        <Button
          kind="secondary"
          icon="pencil"
          label={t('admin.branch.edit')}
          onPress={() => navigation.navigate('BranchForm', { id: openId })}
        />
      }
      onClose={() => setOpenId(undefined)}
    >
      <Scroll>
        <Card divided>
          {branches.map(({ id, name, address, participating, lat }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={address}
              selected={id === openId}
              onPress={() => setOpenId(id)}
            >
              <Row wrap gap={2}>
                <Badge
                  tone={participating ? 'good' : 'muted'}
                  label={t(
                    participating ? 'admin.branch.participating' : 'admin.branch.counterOnly',
                  )}
                />
                {lat === null && <Badge tone="caution" label={t('admin.branch.noPosition')} />}
              </Row>
            </ListRow>
          ))}
        </Card>
      </Scroll>
    </SplitView>
  );
};

export default BranchesTab;
