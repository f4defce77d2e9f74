import { patientIdOf } from '@ambervial/domain/sales/cartCredit';
import { usePatientAccountQuery } from '../../../api/credit';
import { useCartFact } from './useOpenCart';

/** The account of the open cart's patient, if they have a credit limit. */
export const useCartAccount = () => {
  const patientId = useCartFact(cart => cart && patientIdOf(cart));
  const account = usePatientAccountQuery(patientId, { skip: !patientId }).currentData;
  return account?.creditLimit ? account : undefined;
};
