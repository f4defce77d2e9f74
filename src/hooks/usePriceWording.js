import { useWorkspace } from './useWorkspace';

/** Options for `t` that pick a text's `_beforeTax` form where the pharmacy's prices are without tax. */
export const usePriceWording = () =>
  useWorkspace().tenant.pricesIncludeTax === false ? { context: 'beforeTax' } : {};
