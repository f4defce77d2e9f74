export const holderOf = ({ fullName }, t) => fullName ?? t('credit.erased');
