import { Fragment, memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevice';
import IconButton from '../controls/IconButton';
import Text from '../display/Text';
import BesideField from '../form/BesideField';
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
  const Place = besideField ? BesideField : Fragment;

  return (
    <>
      <Place>
        <IconButton
          raised
          icon="barcode-scan"
          label={t('common.camera.scanTitle')}
          onPress={() => setOpen(true)}
        />
      </Place>
      {isOpen && <ScanDialog onScan={onScan} onClose={() => setOpen(false)} />}
    </>
  );
};

export default memo(ScanButton);
