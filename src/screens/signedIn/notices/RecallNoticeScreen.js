import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDismissNoticeMutation, useReadNoticeMutation } from '../../../api/notices';
import { Banner, Button, Card, DetailRow, Screen, Section, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { useOnline } from '../../../hooks/useOnline';

/** Takes the whole notice from Today, so that it can be read without a connection. */
const RecallNoticeScreen = ({ navigation, route }) => {
  const { notice } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const isVisible = useIsVisible();
  const isOnline = useOnline();
  const [markRead] = useReadNoticeMutation();
  const [dismiss] = useDismissNoticeMutation();
  const isLifted = notice.kind === 'recall_lifted';

  useEffect(() => {
    if (isVisible && isOnline && !notice.readAt) {
      markRead(notice.id);
    }
  }, [isVisible, isOnline, notice, markRead]);

  return (
    <Screen
      narrow
      title={t('recalls.yours.title')}
      footer={
        <>
          <Button
            kind="secondary"
            label={t(isLifted ? 'recalls.yours.gotIt' : 'recalls.yours.dismiss')}
            onPress={() =>
              dismiss(notice.id)
                .unwrap()
                .then(() => navigation.goBack())
            }
          />
          <Button label={t('recalls.yours.keep')} onPress={navigation.goBack} />
        </>
      }
    >
      <Banner tone={isLifted ? 'good' : 'danger'} title={notice.title} message={notice.message} />
      <Card>
        {isLifted ? (
          <Section title={t('recalls.yours.whyLifted')}>
            <Text>{notice.liftReason}</Text>
            <DetailRow bold label={t('recalls.lotNumber')} value={notice.batchNo} />
            <DetailRow label={t('recalls.yours.liftedOn')} value={format.date(notice.at)} />
          </Section>
        ) : (
          <Section title={t('recalls.yours.check')}>
            <Text>{t('recalls.yours.checkHint')}</Text>
            <DetailRow bold label={t('recalls.lotNumber')} value={notice.batchNo} />
            <DetailRow label={t('recalls.yours.reason')} value={notice.reason} />
            <DetailRow label={t('recalls.yours.date')} value={format.date(notice.at)} />
          </Section>
        )}
      </Card>
      <Card>
        <Section title={t('recalls.yours.contact', notice)}>
          {['phone', 'address', 'hours']
            .filter(field => notice[field])
            .map(field => (
              <DetailRow
                key={field}
                bold={field === 'phone'}
                label={t(`recalls.yours.${field}`)}
                value={notice[field]}
              />
            ))}
          <Text variant="secondary">{t('recalls.yours.seen')}</Text>
        </Section>
      </Card>
    </Screen>
  );
};

export default RecallNoticeScreen;
