import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon, ListRow } from '../../../../components';
import { useAction } from '../../../../hooks/useAction';
import { selectIsAtWork } from '../../../../redux/slices/workspaceSlice';
import { colors } from '../../../../styles/theme';
import UnlockDialog from './UnlockDialog';

/**
 * A row of a settings list. It runs `onPress`, or `opens` a dialog component that takes `onClose`.
 * At work, one that `isPrivate` first asks for the PIN or password.
 */
const MenuRow = ({ icon, tone = 'muted', opens: OpenedDialog, isPrivate, onPress, ...row }) => {
  const needsUnlock = useSelector(selectIsAtWork) && isPrivate;
  const [isUnlocking, setUnlocking] = useState(false);
  const [isOpen, setOpen] = useState(false);
  const [open, isBusy] = useAction(() => {
    setUnlocking(false);
    return OpenedDialog ? setOpen(true) : onPress();
  });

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
        onPress={needsUnlock ? () => setUnlocking(true) : open}
        {...row}
      />
      {isUnlocking && <UnlockDialog onUnlock={open} onClose={() => setUnlocking(false)} />}
      {isOpen && <OpenedDialog onClose={() => setOpen(false)} />}
    </>
  );
};

export default MenuRow;
