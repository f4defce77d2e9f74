import { useEffect, useImperativeHandle, useRef } from 'react';
import { asPickedFile, chooseFiles } from './files';
import { surroundings, useSurroundings } from './surroundings';

const CENTRED = { margin: 'auto', maxWidth: '90%', maxHeight: '90%', padding: 12, fontSize: 18 };

const usePermission = () => (useSurroundings().cameraDenied ? 'denied' : 'granted');

/** Reads a code typed into it, with <GS> for GS1's separator, or one held up from the drawer. */
const Scanner = ({ onScan }) => {
  const { heldCode } = useSurroundings();

  useEffect(() => {
    if (heldCode) {
      surroundings.set({ heldCode: null });
      onScan(heldCode.replaceAll('<GS>', '\x1d'));
    }
  }, [heldCode, onScan]);

  return (
    <input
      aria-label="Code to scan"
      placeholder="Type a code, then Enter"
      onKeyUp={({ key, target }) => key === 'Enter' && surroundings.set({ heldCode: target.value })}
      style={CENTRED}
    />
  );
};

const drawPrescription = canvas => {
  const pen = canvas.getContext('2d');
  pen.fillStyle = '#fffdf7';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  Object.assign(pen, { fillStyle: '#1f3a68', font: '34px serif' });
  [
    'Bayview Family Practice',
    'Specimen prescription',
    '',
    'Rx',
    'As ordered, for 28 days',
    '',
    new Date().toLocaleString(),
    'Dr A. Example',
  ].forEach((line, index) => pen.fillText(line, 60, 110 + index * 80));
};

const Viewfinder = ({ ref }) => {
  const canvas = useRef();

  useEffect(() => drawPrescription(canvas.current), []);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const photo = await new Promise(resolve => canvas.current.toBlob(resolve, 'image/jpeg'));
      return asPickedFile(new File([photo], 'photo.jpg', { type: photo.type }));
    },
  }));
  return <canvas ref={canvas} width={600} height={800} style={CENTRED} />;
};

export const camera = { usePermission, Scanner, Viewfinder };

export const pickPhotos = async limit =>
  (await chooseFiles({ accept: 'image/*', multiple: limit > 1 })).slice(0, limit);
