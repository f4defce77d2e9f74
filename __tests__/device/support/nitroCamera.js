import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';

// The native objects behind VisionCamera and its Android scanner, whose own JavaScript runs on top of them.

export const hardware = {
  orientations: { interface: 'left', device: 'up' },
  reset: () =>
    Object.assign(hardware, {
      permission: 'not-determined',
      timesAsked: 0,
      backCamera: { id: 'back', position: 'back' },
      isBusy: false,
      isRunning: false,
      timesConfigured: 0,
      outputs: [],
    }),
  /** Holds a code in front of the camera. */
  show: (format, text) =>
    hardware.outputs
      .filter(output => hardware.isRunning && output.formats?.includes(format))
      .forEach(output => output.report(text)),
};

/** Native code throws on any name that its generated converter for `type` does not list. */
const expectKnown = (library, type, names) => {
  const header = `node_modules/react-native-${library}/nitrogen/generated/shared/c++/${type}.hpp`;
  const known = readFileSync(header, 'utf8').match(/(?<=hashString\(")[^"]+/g);
  expect(known).toEqual(expect.arrayContaining(names));
};

const subscribe = () => ({ remove: () => {} });

const session = {
  configure: async ([connection]) => {
    hardware.timesConfigured += 1;
    hardware.outputs = connection?.outputs.map(({ output }) => output) ?? [];
    return [{}];
  },
  start: async () => {
    if (hardware.isBusy) {
      throw new Error('The camera is in use');
    }
    hardware.isRunning = true;
  },
  stop: async () => {
    hardware.isRunning = false;
  },
  addOnErrorListener: subscribe,
};

const CameraFactory = {
  get cameraPermissionStatus() {
    return hardware.permission;
  },
  requestCameraPermission: async () => {
    hardware.timesAsked += 1;
    hardware.permission = hardware.answer;
  },
  createDeviceFactory: async () => ({
    cameraDevices: [],
    getDefaultCamera: position => (position === 'back' ? hardware.backCamera : undefined),
    addOnCameraDevicesChangedListener: subscribe,
  }),
  createCameraSession: async () => session,
  createPreviewOutput: () => ({}),
  createTapToFocusGestureController: () => ({}),
  createOrientationManager: source => ({
    currentOrientation: hardware.orientations[source],
    startOrientationUpdates: () => {},
    stopOrientationUpdates: () => {},
  }),
  createPhotoOutput: ({ containerFormat }) => {
    expectKnown('vision-camera', 'TargetPhotoContainerFormat', [containerFormat]);
    return { capturePhotoToFile: async () => ({ filePath: `/tmp/new photo.${containerFormat}` }) };
  },
  createObjectOutput: ({ enabledObjectTypes }) => {
    expect(Platform.OS).toBe('ios');
    expectKnown('vision-camera', 'ScannedObjectType', enabledObjectTypes);
    return {
      formats: enabledObjectTypes,
      setOnObjectsScannedCallback(onScanned) {
        this.report = value => onScanned([{ value }]);
      },
    };
  },
};

const BarcodeScannerFactory = {
  createBarcodeScannerOutput: ({ barcodeFormats, outputResolution, onBarcodeScanned }) => {
    const library = 'vision-camera-barcode-scanner';
    expect(Platform.OS).toBe('android');
    expectKnown(library, 'TargetBarcodeFormat', barcodeFormats);
    expectKnown(library, 'BarcodeScannerOutputResolution', [outputResolution]);
    return { formats: barcodeFormats, report: rawValue => onBarcodeScanned([{ rawValue }]) };
  },
};

export const nitro = {
  NitroModules: { createHybridObject: name => ({ CameraFactory, BarcodeScannerFactory })[name] },
  getHostComponent: name => name,
  callback: f => ({ f }),
};
