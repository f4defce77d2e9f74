import { useState } from 'react';
import OptionsDialog from '../modals/OptionsDialog';
import PickerInput from './PickerInput';

const SelectInput = ({ options, value, onChange, clearable, ...input }) => {
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <PickerInput
        {...input}
        icon="chevron-down"
        shown={options.find(option => option.value === value)?.label}
        onOpen={() => setOpen(true)}
        onClear={clearable && (() => onChange(null))}
      />
      {isOpen && (
        <OptionsDialog
          title={input.label}
          {...{ options, value, onChange }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default SelectInput;
