import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDismissNoticeMutation, useOpenNoticesQuery } from '../../../api/notices';
import { useOpenSection } from '../../../hooks/useOpenSection';

/** Today's cards for recalls and for products that are back. A recall stays until it has been read. */
export const useNoticeCards = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const query = useOpenNoticesQuery();
  const [dismiss] = useDismissNoticeMutation();

  const cardsOf = (kind, { label = t('common.view'), onView, ...look }) =>
    (query.data?.items ?? [])
      .filter(notice => notice.kind === kind)
      .map(notice => ({
        ...look,
        key: notice.id,
        title: notice.title,
        subtitle: notice.message,
        button: { label, onPress: () => onView(notice) },
        onDismiss: kind === 'recall' && !notice.readAt ? undefined : () => dismiss(notice.id),
      }));
  const openRecall = notice => navigation.navigate('RecallNotice', { notice });

  return {
    queries: [query],
    recalls: [
      ...cardsOf('recall', { icon: 'alert-octagon', tone: 'danger', onView: openRecall }),
      ...cardsOf('recall_lifted', { icon: 'check-circle', tone: 'good', onView: openRecall }),
    ],
    backInStock: [
      ...cardsOf('owing_in_stock', {
        icon: 'package-variant-closed-check',
        tone: 'good',
        label: t('owings.gotIt'),
        onView: ({ id }) => dismiss(id),
      }),
      ...cardsOf('back_in_stock', {
        icon: 'bell-ring',
        tone: 'good',
        onView: ({ id, branchId, productId }) => {
          dismiss(id);
          openSection('Pharmacy', { branchId, productId });
        },
      }),
    ],
  };
};
