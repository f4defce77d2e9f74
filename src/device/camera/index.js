import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { adoptPhoto, uriOf } from '../sessionFolder';
import { useCodeOutput } from './useCodeOutput';

// iOS would write HEIC. A constant, since a new object rebuilds the output.
const PHOTO_OPTIONS = {
  containerFormat: 'jpeg',
  targetResolution: CommonResolutions.QHD_4_3,
  quality: 0.8,
};

// The list of cameras loads after the first render.
const DEVICE_WAIT_MS = 3000;

const usePermission = () => {
  const { hasPermission, requestPermission } = useCameraPermission();
  const [hasAsked, setAsked] = useState(false);

  useEffect(() => {
    if (!hasPermission && !hasAsked) {
      requestPermission().finally(() => setAsked(true));
    }
  }, [hasPermission, hasAsked, requestPermission]);

  if (hasPermission) {
    return 'granted';
  }
  return hasAsked ? 'denied' : 'asking';
};

const BackCamera = ({ output, onUnavailable }) => {
  const device = useCameraDevice('back');
  const giveUp = useEffectEvent(onUnavailable);

  useEffect(() => {
    const timer = device ? undefined : setTimeout(() => giveUp(), DEVICE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [device]);

  return device ? (
    <Camera
      isActive
      device={device}
      outputs={[output]}
      // Held flat over a page, the tablet's sensors cannot tell which way is up.
      orientationSource="interface"
      // Android's default preview cannot be layered, as it is in a dialog.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
};

const Scanner = ({ onScan, onUnavailable }) => (
  <BackCamera output={useCodeOutput(onScan, onUnavailable)} onUnavailable={onUnavailable} />
);

const Viewfinder = ({ ref, onUnavailable }) => {
  const output = usePhotoOutput(PHOTO_OPTIONS);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const { filePath } = await output.capturePhotoToFile({}, {});
      return adoptPhoto(uriOf(filePath));
    },
  }));
  return <BackCamera output={output} onUnavailable={onUnavailable} />;
};

export const camera = { usePermission, Scanner, Viewfinder };
