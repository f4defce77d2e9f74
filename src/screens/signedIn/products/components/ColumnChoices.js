import { IMPORT_FIELDS } from '@ambervial/domain/schemas/imports';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ChoiceInput,
  Column,
  Panes,
  Section,
  SelectInput,
  Text,
} from '../../../../components';

const FIELDS = Object.keys(IMPORT_FIELDS);

/** Each column of a file with its first values, and the field that it is read as. `value` maps fields to headers. */
const ColumnChoices = ({ preview, value: columns, onChange }) => {
  const { hasHeader, headers, priceColumns, samples } = preview;
  const { t } = useTranslation();
  const options = FIELDS.map(field => ({ value: field, label: t(`products.field.${field}`) }));
  const fieldOf = header => FIELDS.find(field => columns[field] === header);

  const assign = (header, field) =>
    onChange({
      ...columns,
      ...(fieldOf(header) && { [fieldOf(header)]: null }),
      ...(field && { [field]: header }),
    });

  return (
    <Section gap={4} title={t('imports.columnsQuestion')}>
      {priceColumns.length > 1 && (
        <ChoiceInput
          label={t('imports.priceQuestion')}
          options={[
            ...priceColumns.map(header => ({ value: header, label: header })),
            { value: null, label: t('imports.noneOfThese') },
          ]}
          value={columns.price}
          onChange={header =>
            header ? assign(header, 'price') : onChange({ ...columns, price: null })
          }
        />
      )}
      {hasHeader && columns.price === null && (
        <Banner tone="caution" message={t('imports.noPrices')} />
      )}
      {headers.map((header, index) => (
        <Panes key={header} compact gap={2}>
          <SelectInput
            clearable
            label={hasHeader ? header : t('imports.columnNumber', { number: header })}
            placeholder={t('imports.skipped')}
            options={options}
            value={fieldOf(header)}
            onChange={field => assign(header, field)}
          />
          <Column gap={0} padding={1}>
            {samples.map((cells, row) => (
              <Text key={row} variant="secondary" numberOfLines={1}>
                {cells[index] || '–'}
              </Text>
            ))}
          </Column>
        </Panes>
      ))}
    </Section>
  );
};

export default ColumnChoices;
