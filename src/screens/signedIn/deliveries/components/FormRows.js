import { useFormContext, useFormState } from 'react-hook-form';
import { Column } from '../../../../components';
import FoldedRow from './FoldedRow';
import RowFields from './RowFields';

/** What was just added comes first, under the scan field, then what a file left in doubt. */
const inShownOrder = rows => [
  ...rows.filter(row => row.isAdded).reverse(),
  ...rows.filter(row => row.isDoubtful),
  ...rows.filter(row => !row.isAdded && !row.isDoubtful),
];

const FormRows = ({ rows, ...fields }) => {
  const { control } = useFormContext();
  const { errors } = useFormState({ name: 'lines' });
  const { folded, unfold } = rows;

  return (
    <Column gap={0}>
      {inShownOrder(rows.fields.map((row, index) => ({ ...row, index }))).map(row =>
        folded.has(row.key) && !errors.lines?.[row.index] ? (
          <FoldedRow
            key={`${row.id} ${row.index}`}
            control={control}
            index={row.index}
            onOpen={unfold}
          />
        ) : (
          <RowFields
            key={row.id}
            row={row}
            rows={rows}
            error={errors.lines?.[row.index]?.productId?.message}
            {...fields}
          />
        ),
      )}
    </Column>
  );
};

export default FormRows;
