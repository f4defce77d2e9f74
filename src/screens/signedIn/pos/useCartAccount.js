import { patientIdOf } from '@ambervial/domain/sales/cartCredit';
import { useCreditAccount } from '../../../hooks/useCreditAccount';
import { useCartFact } from './useOpenCart';

export const useCartAccount = () =>
  useCreditAccount(useCartFact(cart => cart && patientIdOf(cart)));
