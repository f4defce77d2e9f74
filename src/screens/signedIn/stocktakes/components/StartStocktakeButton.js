import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { useOpenStocktakeMutation, useStocktakesInfiniteQuery } from '../../../../api/stocktakes';
import { ToolButton } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { newId } from '../../../../utils/newId';

const StartStocktakeButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branch, can } = useWorkspace();
  const { currentData } = useStocktakesInfiniteQuery({ branchId: branch.id });
  const [start] = useOpenStocktakeMutation();
  const open = itemsOf(currentData).find(stocktake => stocktake.status === 'open');

  const count = async () => {
    const { id } = open ?? (await start({ id: newId(), branchId: branch.id }).unwrap());
    navigation.navigate('Stocktake', { id });
  };

  return (
    can('write', 'inventory') && (
      <ToolButton
        kind="primary"
        icon="format-list-checks"
        label={t(open ? 'inventory.stocktake.resume' : 'inventory.stocktake.start')}
        onPress={count}
      />
    )
  );
};

export default StartStocktakeButton;
