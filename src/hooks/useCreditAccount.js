import { usePatientAccountQuery } from '../api/credit';

/** A patient's account, if they have a credit limit. */
export const useCreditAccount = patientId => {
  const account = usePatientAccountQuery(patientId, { skip: !patientId }).currentData;
  return account?.creditLimit ? account : undefined;
};
