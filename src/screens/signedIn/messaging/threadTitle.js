export const threadTitle = (t, { subject, otherNames, orderNumber }) => {
  const names = otherNames.join(', ') || t('messaging.onlyYou');
  return orderNumber
    ? t('messaging.aboutOrder', { names, number: orderNumber })
    : (subject ?? names);
};
