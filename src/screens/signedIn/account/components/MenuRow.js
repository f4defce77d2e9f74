import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, ListRow } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { colors } from '../../../../styles/theme';

/** A row of a settings list. It runs `onPress`, or `opens` a dialog component that takes `onClose`. */
const MenuRow = ({ icon, tone = 'muted', opens: OpenedDialog, onPress, ...row }) => {
  const [isOpen, setOpen] = useState(false);
  const [press, isBusy] = useAction(() => (OpenedDialog ? setOpen(true) : onPress()));

  return (
    <>
      <ListRow
        leading={<Icon name={icon} tone={tone} />}
        trailing={
          isBusy ? (
            <ActivityIndicator aria-hidden color={colors.muted} />
          ) : (
            <Icon name="chevron-right" tone="muted" />
          )
        }
        aria-busy={isBusy}
        onPress={press}
        {...row}
      />
      {isOpen && <OpenedDialog onClose={() => setOpen(false)} />}
    </>
  );
};

export default MenuRow;
