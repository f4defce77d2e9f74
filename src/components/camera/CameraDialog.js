import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import { colors, radii } from '../../styles/theme';
import Button from '../controls/Button';
import Dialog from '../modals/Dialog';
import EmptyState from '../states/EmptyState';

/** Asks for the camera and shows `Preview`, one of the device's two views, or else says why it cannot. */
const CameraDialog = ({ Preview, previewProps, footer, ...dialog }) => {
  const { t } = useTranslation();
  const { camera, openSettings } = useDevice();
  const permission = camera.usePermission();
  const [isMissing, setMissing] = useState(false);
  const problem = (permission === 'denied' && 'denied') || (isMissing && 'missing');

  return (
    <Dialog fixed wide {...dialog} footer={!problem && footer}>
      {problem ? (
        <EmptyState
          icon="camera-off"
          title={t(`common.camera.${problem}`)}
          message={t(`common.camera.${problem}Hint`)}
          action={
            problem === 'denied' && (
              <Button label={t('common.openSettings')} onPress={openSettings} />
            )
          }
        />
      ) : (
        <View style={styles.preview}>
          {permission === 'granted' && (
            <Preview {...previewProps} onUnavailable={() => setMissing(true)} />
          )}
        </View>
      )}
    </Dialog>
  );
};

const styles = StyleSheet.create({
  preview: { flex: 1, borderRadius: radii.card, backgroundColor: colors.text, overflow: 'hidden' },
});

export default CameraDialog;
