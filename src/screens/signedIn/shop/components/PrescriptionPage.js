import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { usePrescriptionImageQuery } from '../../../../api/orders';
import { IconButton, ListRow, ProgressBar, Text } from '../../../../components';
import { colors, radii } from '../../../../styles/theme';
import PrescriptionDialog from '../../orders/components/PrescriptionDialog';

const PrescriptionPage = ({ page, number, onRetry, onRemove }) => {
  const { t } = useTranslation();
  const { currentData: image = page.file } = usePrescriptionImageQuery(page.id, {
    skip: Boolean(page.file),
  });
  const [isViewing, setViewing] = useState(false);

  return (
    <>
      <ListRow
        title={t('review.viewer.page', { number })}
        leading={
          <Image aria-hidden source={image && { uri: image.uri }} style={styles.thumbnail} />
        }
        onPress={page.width ? () => setViewing(true) : undefined}
        action={
          <>
            {page.error && (
              <IconButton
                icon="refresh"
                tone="brand"
                label={t('shop.prescription.retry', { number })}
                onPress={onRetry}
              />
            )}
            {(page.isSent || page.error) && (
              <IconButton
                icon="delete"
                tone="muted"
                label={t('shop.prescription.remove', { number })}
                onPress={onRemove}
              />
            )}
          </>
        }
      >
        {page.isSent && (
          <Text variant="secondary" tone="good">
            {t('shop.prescription.attached')}
          </Text>
        )}
        {page.error && (
          <Text role="alert" variant="secondary" tone="danger">
            {page.error.message}
          </Text>
        )}
        {'share' in page && (
          <ProgressBar label={t('shop.prescription.sending', { number })} share={page.share} />
        )}
      </ListRow>
      {isViewing && <PrescriptionDialog prescriptions={[page]} onClose={() => setViewing(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    width: 44,
    height: 56,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
});

export default PrescriptionPage;
