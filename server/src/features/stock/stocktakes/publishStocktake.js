import { publish } from '../../../realtime/publish.js';

export const publishStocktake = ({ id, branchId }) =>
  publish({ type: 'stocktake.updated', stocktakeId: id }, { branchId, modules: ['inventory'] });
