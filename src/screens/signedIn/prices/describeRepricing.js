/** "Pain relief · up by 5%". */
export const describeRepricing = ({ category, supplier, method, percent }, t, format) =>
  [
    category,
    supplier?.name,
    !category && !supplier && t('prices.allProducts'),
    t(`prices.rule.${method}`, { percent: format.percent(percent / 100, 4) }),
  ]
    .filter(Boolean)
    .join(' · ');
