/** An alert between two items is shown under both, and each names the other. */
export const seenFrom = (alert, productId) =>
  alert.other?.isItem && alert.other.productId === productId
    ? {
        ...alert,
        name: alert.other.name,
        substance: alert.other.substance,
        other: { ...alert.other, name: alert.name, substance: alert.substance },
      }
    : alert;

const withItsYear = source => source.replace(/ (\d{4})$/, '\u00a0$1');

const describeOther = ({ kind, other }, t) => {
  const place = (other.isItem && 'item') || (other.isShared ? 'shared' : 'record');
  return t(`checks.${kind === 'allergy' ? 'allergyIn' : 'medicineIn'}.${place}`, other);
};

const describeCause = (alert, t, format) => {
  if (alert.other) {
    return describeOther(alert, t);
  }
  if (alert.egfr) {
    const { value, takenAt } = alert.egfr;
    return t('checks.egfr', { value: format.number(value), date: format.date(takenAt) });
  }
  const supply = { date: format.dayMonth(alert.suppliedOn), branch: alert.branchName };
  return alert.dueOn
    ? t('checks.dueOn', { ...supply, count: alert.days, due: format.dayMonth(alert.dueOn) })
    : t('checks.suppliedAt', supply);
};

export const describeAlert = (alert, t, format) => {
  const { kind, by, severity, substance, className, other, note, sources } = alert;

  return {
    title: t(`checks.title.${kind}.${by ?? severity}`, {
      substance,
      other: other?.substance,
      className: className && t(`checks.classes.${className}`, { defaultValue: className }),
    }),
    message: [
      describeCause(alert, t, format),
      note && t('checks.note', { note }),
      t('checks.sources', { count: sources.length, sources: sources.map(withItsYear).join(', ') }),
    ]
      .filter(Boolean)
      .join(' '),
  };
};
