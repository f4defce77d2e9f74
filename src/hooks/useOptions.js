import { useTranslation } from 'react-i18next';

/** Options for Tabs, Chips or a menu: each of `values`, named by its text under `prefix`, with any of `counts`. */
export const useOptions = (prefix, values, counts) => {
  const { t } = useTranslation();

  return values.map(value => ({ value, label: t(`${prefix}.${value}`), count: counts?.[value] }));
};
