import { useState } from 'react';
import OptionsDialog from '../modals/OptionsDialog';
import Button from './Button';

/** A filter: a button that shows the chosen one of `options` and opens the rest. */
const MenuButton = ({
  title,
  options,
  value,
  onChange,
  label = options.find(option => option.value === value)?.label,
  ...button
}) => {
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Button
        kind="secondary"
        label={label}
        accessibleName={`${title}: ${label}`}
        {...button}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionsDialog {...{ title, options, value, onChange }} onClose={() => setOpen(false)} />
      )}
    </>
  );
};

export default MenuButton;
