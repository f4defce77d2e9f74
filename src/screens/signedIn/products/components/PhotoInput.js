import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useProductPhotoQuery } from '../../../../api/products';
import {
  Button,
  Column,
  FieldNote,
  IconTile,
  PhotoDialog,
  Row,
  Text,
} from '../../../../components';
import { useDevice } from '../../../../hooks/useDevice';
import { useLayout } from '../../../../hooks/useLayout';
import { colors, radii } from '../../../../styles/theme';

const SIZE = 104;

/** Its value is a new file, the `{id, photoId}` of a product that has a photo, or null. */
const PhotoInput = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { pickPhotos } = useDevice();
  const { scaled } = useLayout();
  const [isShooting, setShooting] = useState(false);
  const stored = useProductPhotoQuery(value?.photoId ? value : skipToken);
  const uri = value?.uri ?? stored.currentData?.uri;

  const pick = async () => {
    const [file] = await pickPhotos(1);
    if (file) {
      onChange(file);
    }
  };

  return (
    <Row wrap gap={4} align="flex-start">
      {value ? (
        <Image
          aria-label={t('products.photo.title')}
          source={uri && { uri }}
          resizeMode="contain"
          style={styles.photo}
        />
      ) : (
        <IconTile icon="image-outline" tone="muted" size={SIZE} />
      )}
      <Column gap={1.5} style={[styles.controls, { flexBasis: scaled(240) }]}>
        <Text bold>{t('products.photo.title')}</Text>
        <Row wrap gap={2}>
          <Button
            kind="secondary"
            icon="camera"
            label={t('products.photo.camera')}
            onPress={() => setShooting(true)}
          />
          <Button
            kind="secondary"
            icon="image"
            label={t('products.photo.library')}
            onPress={pick}
          />
          {value && (
            <Button
              kind="danger"
              label={t('products.photo.remove')}
              onPress={() => onChange(null)}
            />
          )}
        </Row>
        <FieldNote hint={t('products.photo.hint')} />
      </Column>
      {isShooting && (
        <PhotoDialog
          title={t('products.photo.cameraTitle')}
          onPhoto={onChange}
          onClose={() => setShooting(false)}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  photo: {
    width: SIZE,
    height: SIZE,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  controls: { flexGrow: 1, flexShrink: 1 },
});

export default PhotoInput;
