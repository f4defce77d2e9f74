import { AGES } from '@ambervial/domain/balances/ageing';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

/** A balance by how late it is. It shows only while something is overdue. */
const Ageing = ({ of: { overdue, ageing } }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    overdue > 0 &&
    AGES.filter(age => Number(ageing[age])).map(age => (
      <DetailRow key={age} label={t(`balances.age.${age}`)} value={format.money(ageing[age])} />
    ))
  );
};

export default Ageing;
