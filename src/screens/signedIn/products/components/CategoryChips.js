import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ANSWER_ONLY } from '../../../../api/api';
import { useProductCategoriesQuery } from '../../../../api/products';
import { Chips } from '../../../../components';

/** Picks one of a branch's categories. The first chip, `allLabel`, stands for none and gives undefined. */
const CategoryChips = ({ branchId, allLabel, value, onChange }) => {
  const { t } = useTranslation();
  const { currentData: categories = [] } = useProductCategoriesQuery(branchId, ANSWER_ONLY);

  return (
    (categories.length > 0 || Boolean(value)) && (
      <Chips
        scroll
        label={t('products.field.category')}
        options={[
          { value: undefined, label: allLabel ?? t('products.allCategories') },
          ...categories.map(name => ({ value: name, label: name })),
        ]}
        value={value || undefined}
        onChange={onChange}
      />
    )
  );
};

export default memo(CategoryChips);
