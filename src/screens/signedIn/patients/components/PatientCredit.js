import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FigureRow } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import CreditLimitRow from './CreditLimitRow';

const PatientCredit = ({ patient }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const hasAccount = Boolean(patient.creditLimit) || Number(patient.balance) !== 0;

  return (
    <>
      {hasAccount && (
        <FigureRow
          title={t(patient.balance < 0 ? 'balances.age.credit' : 'credit.owes')}
          figure={format.money(Math.abs(patient.balance))}
          icon="chevron-right"
          onPress={() => navigation.navigate('PatientAccount', { id: patient.id })}
        />
      )}
      <CreditLimitRow patient={patient} />
    </>
  );
};

export default PatientCredit;
