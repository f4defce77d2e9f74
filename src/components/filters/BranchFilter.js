import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../hooks/useWorkspace';
import MenuButton from '../controls/MenuButton';

/** One branch, or with no `value` all that the membership reaches. */
const BranchFilter = filter => {
  const { t } = useTranslation();
  const { branches } = useWorkspace();
  const options = [
    { label: t('common.allBranches') },
    ...branches.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    branches.length > 1 && (
      <MenuButton icon="map-marker" title={t('common.branch')} options={options} {...filter} />
    )
  );
};

export default BranchFilter;
