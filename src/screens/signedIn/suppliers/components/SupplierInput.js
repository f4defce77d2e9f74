import { useState } from 'react';
import { useSupplierQuery } from '../../../../api/suppliers';
import { PickerInput } from '../../../../components';
import SupplierPicker from './SupplierPicker';

const SupplierInput = ({ value, onChange, ...input }) => {
  const [isOpen, setOpen] = useState(false);
  const { currentData: supplier } = useSupplierQuery(value, { skip: !value });

  return (
    <>
      <PickerInput
        {...input}
        icon="chevron-down"
        shown={supplier?.name}
        onOpen={() => setOpen(true)}
      />
      {isOpen && (
        <SupplierPicker
          title={input.label}
          currentId={value}
          onPick={({ id }) => onChange(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default SupplierInput;
