import { useTranslation } from 'react-i18next';
import { useProductCategoriesQuery } from '../../../../api/products';
import { Chips, Column, TextInput } from '../../../../components';

/** A category, typed or picked from those in use, so that one is not spelled two ways. */
const CategoryInput = input => {
  const { t } = useTranslation();
  const { data: categories = [] } = useProductCategoriesQuery();
  const typed = (input.value ?? '').trim().toLowerCase();
  const options = categories
    .filter(name => name !== input.value && name.toLowerCase().includes(typed))
    .map(name => ({ value: name, label: name }));

  return (
    <Column gap={2}>
      <TextInput {...input} />
      {options.length > 0 && (
        <Chips
          scroll
          label={t('products.categoriesInUse')}
          options={options}
          value={input.value}
          onChange={input.onChange}
        />
      )}
    </Column>
  );
};

export default CategoryInput;
