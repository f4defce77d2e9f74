import i18n from '../../i18n';
import { toast } from '../../utils/toast';

export const toastGone = ({ name }) =>
  toast(i18n.t('workspaces.lock.gone', { name }), { isError: true });
