import { productLabel } from '@ambervial/domain/products/productLabel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { useStockMovesInfiniteQuery } from '../../../../api/stock';
import { Button, Dialog, FigureGroup, PagedList, QueryView, Text } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import MoveRow from './MoveRow';

const LATEST = 5;

const LatestMoves = ({ product }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const query = useStockMovesInfiniteQuery({ branchId: branch.id, productId: product.id });
  const [showsAll, setShowsAll] = useState(false);
  const moves = itemsOf(query.currentData);

  return (
    <FigureGroup
      title={t('inventory.latestMoves')}
      action={
        moves.length > 0 && (
          <Button kind="link" label={t('inventory.allMoves')} onPress={() => setShowsAll(true)} />
        )
      }
    >
      <QueryView quiet query={query}>
        {() =>
          moves.length === 0 ? (
            <Text variant="secondary">{t('inventory.noMoves')}</Text>
          ) : (
            moves.slice(0, LATEST).map(move => <MoveRow key={move.id} move={move} />)
          )
        }
      </QueryView>
      {showsAll && (
        <Dialog
          fixed
          title={t('inventory.movesOf', { name: productLabel(product) })}
          onClose={() => setShowsAll(false)}
        >
          <PagedList
            bare
            query={query}
            ItemSeparatorComponent={null}
            renderItem={move => <MoveRow inFull move={move} />}
          />
        </Dialog>
      )}
    </FigureGroup>
  );
};

export default LatestMoves;
