import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import { space } from '../../styles/theme';
import IconButton from '../controls/IconButton';
import Text from '../display/Text';
import CameraDialog from './CameraDialog';

const ScanDialog = ({ onScan, onClose }) => {
  const { t } = useTranslation();
  const { camera } = useDevice();
  const hasScanned = useRef(false);

  // The camera reports a code in every frame until it has closed.
  const scanOnce = code => {
    if (!hasScanned.current) {
      hasScanned.current = true;
      onClose();
      onScan(code);
    }
  };

  return (
    <CameraDialog
      title={t('common.camera.scanTitle')}
      Preview={camera.Scanner}
      previewProps={{ onScan: scanOnce }}
      footer={
        <Text grow tone="muted" align="center">
          {t('common.camera.scanHint')}
        </Text>
      }
      onClose={onClose}
    />
  );
};

/** Opens the camera and gives `onScan` the text of one barcode. `besideField` levels it with a form's field, which is taller. */
const ScanButton = ({ onScan, besideField }) => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <View style={besideField && styles.besideField}>
        <IconButton
          raised
          icon="barcode-scan"
          label={t('common.camera.scanTitle')}
          onPress={() => setOpen(true)}
        />
      </View>
      {isOpen && <ScanDialog onScan={onScan} onClose={() => setOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({ besideField: { paddingTop: space(1) } });

export default memo(ScanButton);
