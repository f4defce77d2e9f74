import { assignColumn, fieldOf } from '@ambervial/domain/sheets/assignColumn';
import { useTranslation } from 'react-i18next';
import Text from '../display/Text';
import SelectInput from '../form/SelectInput';
import Column from '../layout/Column';
import Panes from '../layout/Panes';

/** Each column of a file with its first values, and the field that it is read as. `value` maps fields to headers. */
const SheetColumns = ({ preview, options, value: columns, onChange }) => {
  const { hasHeader, headers, samples } = preview;
  const { t } = useTranslation();

  return headers.map((header, index) => (
    <Panes key={header} compact gap={2}>
      <SelectInput
        clearable
        label={hasHeader ? header : t('imports.columnNumber', { number: header })}
        placeholder={t('imports.skipped')}
        options={options}
        value={fieldOf(columns, header)}
        onChange={field => onChange(assignColumn(columns, header, field))}
      />
      <Column gap={0} padding={1}>
        {samples.map((cells, row) => (
          <Text key={row} variant="secondary" numberOfLines={1}>
            {cells[index] || '–'}
          </Text>
        ))}
      </Column>
    </Panes>
  ));
};

export default SheetColumns;
