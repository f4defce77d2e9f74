import { runsWholePharmacy } from '@ambervial/domain/admin/rules';
import { useState } from 'react';
import { Icon, ListRow } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import MenuRow from '../../workspaces/components/MenuRow';
import SettingDialog from './SettingDialog';

/** One typed setting of the pharmacy. Props beyond the row's own go to its Field. */
const SettingRow = ({ icon, title, summary, ...field }) => {
  const { membership } = useWorkspace();
  const [isEditing, setEditing] = useState(false);

  return runsWholePharmacy(membership) ? (
    <>
      <MenuRow icon={icon} title={title} subtitle={summary} onPress={() => setEditing(true)} />
      {isEditing && <SettingDialog title={title} {...field} onClose={() => setEditing(false)} />}
    </>
  ) : (
    <ListRow leading={<Icon name={icon} tone="muted" />} title={title} subtitle={summary} />
  );
};

export default SettingRow;
