import { isService } from '@ambervial/domain/products/kinds';
import { packLabel } from '@ambervial/domain/products/packLabel';
import { isNothing, onHandOf } from '@ambervial/domain/stock/quantity';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Column, FigureRow } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PrescriptionSettingDialog from '../../products/components/PrescriptionSettingDialog';
import RecallButton from '../../recalls/components/RecallButton';
import SubstancesRow from '../../safety/components/SubstancesRow';
import BatchList from './BatchList';
import LatestMoves from './LatestMoves';
import ReorderLevelDialog from './ReorderLevelDialog';
import StockFigures from './StockFigures';

const StockDetail = ({ product }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { can } = useWorkspace();
  const [isSettingLevel, setSettingLevel] = useState(false);
  const [isSettingRx, setSettingRx] = useState(false);
  const editedBy = onPress => can('write', 'inventory') && { icon: 'pencil', onPress };
  const detailsEditor =
    editedBy(() => navigation.navigate('ProductForm', { id: product.id })) ||
    (can('write', 'prescriptionSetting') && { icon: 'pencil', onPress: () => setSettingRx(true) });
  // A refund can bring back goods that have since become a service.
  const hasStock = !isService(product) || !isNothing(onHandOf(product));

  return (
    <>
      {hasStock && <StockFigures product={product} />}
      {product.waiting > 0 && (
        <Banner icon="bell" message={t('inventory.waiting', { count: product.waiting })} />
      )}
      <Column gap={0}>
        <FigureRow
          title={t('inventory.details')}
          subtitle={[
            packLabel(product),
            product.sku,
            product.shelf && t('inventory.shelf', { shelf: product.shelf }),
          ]
            .filter(Boolean)
            .join(' · ')}
          figure={format.money(product.price)}
          {...detailsEditor}
        >
          {product.rxRequired && (
            <Badge
              tone="info"
              label={t(product.controlled ? 'products.field.controlled' : 'products.rx')}
            />
          )}
        </FigureRow>
        {can('read', 'patients') && !isService(product) && <SubstancesRow product={product} />}
        {hasStock && (
          <FigureRow
            title={t('inventory.reorderLevel')}
            subtitle={
              product.daysOfCover === null
                ? t('inventory.notSelling')
                : t(product.daysOfCover > 365 ? 'inventory.yearOfCover' : 'inventory.daysOfCover', {
                    count: product.daysOfCover,
                  })
            }
            figure={format.number(product.reorderLevel)}
            {...editedBy(() => setSettingLevel(true))}
          />
        )}
      </Column>
      {hasStock && <BatchList product={product} />}
      {/* The Recalls tab offers only products in use, and an archived one may still be in people's homes. */}
      {product.archived && <RecallButton given={product} />}
      {hasStock && <LatestMoves product={product} />}
      {isSettingRx && (
        <PrescriptionSettingDialog product={product} onClose={() => setSettingRx(false)} />
      )}
      {isSettingLevel && (
        <ReorderLevelDialog product={product} onClose={() => setSettingLevel(false)} />
      )}
    </>
  );
};

export default memo(StockDetail);
