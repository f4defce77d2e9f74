import { useTranslation } from 'react-i18next';
import { usePrescribersQuery } from '../../../../api/prescriptions';
import { Chips } from '../../../../components';

/** The prescribers on file who fit what is typed, until it is one of them. */
const KnownPrescribers = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { data } = usePrescribersQuery({ q: value.trim() });
  const names = data?.items.map(({ name }) => name) ?? [];

  return (
    names.length > 0 &&
    !names.includes(value) && (
      <Chips
        scroll
        label={t('dispensing.paper.known')}
        options={names.map(name => ({ value: name, label: name, icon: 'history' }))}
        onChange={onChange}
      />
    )
  );
};

export default KnownPrescribers;
