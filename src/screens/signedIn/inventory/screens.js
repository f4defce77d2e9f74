import StocktakeScreen from '../stocktakes/StocktakeScreen';
import TransferFormScreen from '../transfers/TransferFormScreen';
import InventoryScreen from './InventoryScreen';

export default {
  Inventory: InventoryScreen,
  Stocktake: StocktakeScreen,
  TransferForm: TransferFormScreen,
};
