import { useState } from 'react';
import { Card, Dialog, Icon, IconButton, ListRow } from '../../../../components';

/** Keeps rarer `actions`, each `{icon, label, onPress}` or false, behind three dots. */
const MoreButton = ({ label, title, actions }) => {
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <IconButton icon="dots-vertical" tone="muted" label={label} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          <Card divided>
            {actions.filter(Boolean).map(action => (
              <ListRow
                key={action.label}
                leading={<Icon name={action.icon} tone="muted" />}
                title={action.label}
                onPress={() => {
                  setOpen(false);
                  action.onPress();
                }}
              />
            ))}
          </Card>
        </Dialog>
      )}
    </>
  );
};

export default MoreButton;
