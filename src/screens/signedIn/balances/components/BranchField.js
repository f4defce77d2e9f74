import { Field, SelectInput } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';

/** A form's `branchId`, for someone who reaches several. */
const BranchField = field => {
  const options = useWorkspace().branches.map(({ id, name }) => ({ value: id, label: name }));

  return (
    options.length > 1 && <Field as={SelectInput} name="branchId" options={options} {...field} />
  );
};

export default BranchField;
