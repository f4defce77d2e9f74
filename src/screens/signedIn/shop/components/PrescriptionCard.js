import { LIMITS } from '@ambervial/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, PhotoDialog, Row, Text } from '../../../../components';
import { useDevice } from '../../../../hooks/useDevice';
import PrescriptionPage from './PrescriptionPage';

const PrescriptionCard = ({ prescription: { pages, add, retry, remove } }) => {
  const { t } = useTranslation();
  const { pickPhotos } = useDevice();
  const [isShooting, setShooting] = useState(false);
  const limit = LIMITS.prescriptionImages;
  const room = limit - pages.length;

  const pick = async () => {
    add(await pickPhotos(room));
  };

  return (
    <Card divided>
      {pages.map((page, index) => (
        <PrescriptionPage
          key={page.id}
          page={page}
          number={index + 1}
          onRetry={() => retry([page])}
          onRemove={() => remove(page)}
        />
      ))}
      <Column padding={4}>
        <Text variant="secondary">
          {t(pages.length > 0 ? 'shop.prescription.more' : 'shop.prescription.hint', { limit })}
        </Text>
        {room > 0 && (
          <Row wrap>
            <Button
              grow
              kind="secondary"
              icon="camera"
              label={t('shop.prescription.camera')}
              onPress={() => setShooting(true)}
            />
            <Button
              grow
              kind="secondary"
              icon="image-multiple"
              label={t('shop.prescription.library')}
              onPress={pick}
            />
          </Row>
        )}
        {isShooting && (
          <PhotoDialog
            title={t('shop.prescription.cameraTitle')}
            onPhoto={photo => add([photo])}
            onClose={() => setShooting(false)}
          />
        )}
      </Column>
    </Card>
  );
};

export default PrescriptionCard;
