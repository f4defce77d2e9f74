import { useTranslation } from 'react-i18next';
import { Column, Panes, Section, SelectInput, Text } from '../../../../components';

/** Each column of a file with its first values, and the field that it is read as. `value` maps fields to headers. */
const ColumnChoices = ({ preview: { headers, samples }, value: columns, onChange }) => {
  const { t } = useTranslation();
  const fields = Object.keys(columns);
  const options = fields.map(field => ({ value: field, label: t(`products.field.${field}`) }));
  const fieldOf = header => fields.find(field => columns[field] === header);

  const assign = (header, field) =>
    onChange({
      ...columns,
      ...(fieldOf(header) && { [fieldOf(header)]: null }),
      ...(field && { [field]: header }),
    });

  return (
    <Section gap={4} title={t('imports.columnsQuestion')}>
      {headers.map((header, index) => (
        <Panes key={header} compact gap={2}>
          <SelectInput
            clearable
            label={header}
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
