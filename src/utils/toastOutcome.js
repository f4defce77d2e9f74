import i18n from '../i18n';
import { toast } from './toast';

/** Says how an unconfirmed write ended, once that is known. `name` is what its sender would call it. */
export const toastOutcome = async (write, name = i18n.t('common.write.unnamed')) => {
  const { outcome } = await write.known;
  toast(i18n.t(`common.write.told.${outcome}`, { name }), { isError: outcome !== 'saved' });
};
