import { useImperativeHandle, useState } from 'react';
import { TextInput } from 'react-native';

export const SIGNATURE_PAD_LABEL = 'Signature pad';
/** A PNG of one pixel. */
export const SIGNATURE_IMAGE =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** A test draws by typing the data URL that the pad should return. */
function SignaturePad({ ref, onBegin, onRead }) {
  const [dataUrl, setDataUrl] = useState('');
  useImperativeHandle(ref, () => ({ clear: () => setDataUrl(''), read: () => onRead(dataUrl || null) }));

  function drawImage(drawnDataUrl) {
    onBegin();
    setDataUrl(drawnDataUrl);
  }

  return <TextInput aria-label={SIGNATURE_PAD_LABEL} value={dataUrl} onChangeText={drawImage} />;
}

export const signature = { SignaturePad };
