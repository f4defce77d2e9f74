import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwingPartiesQuery } from '../../../../api/credit';
import { Chips } from '../../../../components';
import AccountList from '../../credit/components/AccountList';
import InsurerList from '../../insurers/components/InsurerList';

const PART_OF_PARTY = { patient: AccountList, insurer: InsurerList };

/** The kinds of party that have ever owed the pharmacy something. With none, Finance has no Owed tab. */
export const useOwedParts = () => {
  const { data: parties } = useOwingPartiesQuery();
  return Object.keys(PART_OF_PARTY).filter(party => parties?.includes(party));
};

const Owed = ({ branchId }) => {
  const { t } = useTranslation();
  const parties = useOwedParts();
  const [party, setParty] = useState(parties[0]);
  const Part = PART_OF_PARTY[party];
  const options = parties.map(value => ({ value, label: t(`credit.owedBy.${value}`) }));

  return (
    <>
      {parties.length > 1 && (
        <Chips
          label={t('credit.owedBy.label')}
          options={options}
          value={party}
          onChange={setParty}
        />
      )}
      <Part branchId={branchId} />
    </>
  );
};

export default Owed;
