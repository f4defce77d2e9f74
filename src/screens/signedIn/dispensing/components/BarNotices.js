import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Row } from '../../../../components';
import FormError from '../../../../components/form/FormError';

/** What must be seen wherever the lines are scrolled to. */
const BarNotices = ({ dispensing: { form, scans, shelves } }) => {
  const { t } = useTranslation();
  const { errors } = useFormState();
  const { refusal, dismiss } = scans;

  const addPack = () => {
    refusal.add();
    dismiss();
  };
  const unfinished = (errors.paper || errors.lines) && (
    <Banner tone="danger" message={t('dispensing.unfinished')} />
  );
  const unpriced = shelves.error && (
    <Banner
      tone="caution"
      message={shelves.error.message}
      action={<Button kind="link" label={t('common.retry')} onPress={shelves.refetch} />}
    />
  );

  return (
    <>
      {refusal && (
        <Banner
          tone="danger"
          icon="barcode-off"
          title={t('dispensing.scan.refused')}
          message={refusal.message}
          action={
            <Row wrap gap={4}>
              {refusal.add && (
                <Button kind="link" label={t('dispensing.scan.add')} onPress={addPack} />
              )}
              <Button kind="secondary" label={t('dispensing.scan.putBack')} onPress={dismiss} />
            </Row>
          }
        />
      )}
      <FormError form={form} notice={unfinished || unpriced} />
    </>
  );
};

export default BarNotices;
