import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnPairsInfiniteQuery } from '../../../api/safety';
import { EmptyState, PagedList, Row, Text, ToolButton } from '../../../components';
import { useWorkspace } from '../../../hooks/useWorkspace';
import OwnPairDialog from './components/OwnPairDialog';
import OwnPairRow from './components/OwnPairRow';

const renderPair = pair => <OwnPairRow pair={pair} />;

const OwnPairsTab = () => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const [isAdding, setAdding] = useState(false);

  return (
    <>
      <Row>
        <Text grow variant="secondary">
          {t('checks.pairs.hint')}
        </Text>
        {can('write', 'patients') && (
          <ToolButton
            kind="primary"
            icon="plus"
            label={t('checks.pairs.add')}
            onPress={() => setAdding(true)}
          />
        )}
      </Row>
      <PagedList
        query={useOwnPairsInfiniteQuery()}
        renderItem={renderPair}
        empty={<EmptyState icon="pill-multiple" title={t('checks.pairs.empty')} />}
      />
      {isAdding && <OwnPairDialog onClose={() => setAdding(false)} />}
    </>
  );
};

export default OwnPairsTab;
