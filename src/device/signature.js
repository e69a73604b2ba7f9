import { useImperativeHandle, useRef } from 'react';
import SignatureView from 'react-native-signature-canvas';

// The library's own page requests two images named "null". This one has none, and its policy forbids any load.
// The library sizes the bitmap by devicePixelRatio; a cap keeps a signature's PNG small enough for a slow link.
function buildPage(script) {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<style>
html, body, #signature-pad, canvas { display: block; width: 100%; height: 100%; margin: 0; overflow: hidden; }
body { -webkit-user-select: none; user-select: none; touch-action: none; }
</style>
</head>
<body>
<div id="signature-pad"><canvas></canvas></div>
<script>window.devicePixelRatio = Math.min(window.devicePixelRatio, 1.5);</script>
<script>${script}</script>
</body>
</html>`;
}

const MIN_SIGNATURE_SIZE_PIXELS = 16;

/** Takes the cropped image, whose PNG header holds its width and height. An accidental tap leaves only a dot. */
function isDot(dataUrl) {
  const header = Uint8Array.from(atob(dataUrl.split(',')[1].slice(0, 32)), (character) => character.charCodeAt(0));
  const view = new DataView(header.buffer);
  return Math.max(view.getUint32(16), view.getUint32(20)) < MIN_SIGNATURE_SIZE_PIXELS;
}

const WEB_VIEW_PROPS = { cacheEnabled: false, overScrollMode: 'never' };

/** Fills its parent. ref gets clear(), and read(), which answers through onRead with a PNG data URL, or null if empty. */
function SignaturePad({ ref, inkColor, paperColor, onBegin, onRead }) {
  const viewRef = useRef(null);
  useImperativeHandle(ref, () => ({
    clear: () => viewRef.current.clearSignature(),
    read: () => viewRef.current.readSignature(),
  }));

  return (
    <SignatureView
      ref={viewRef}
      customHtml={buildPage}
      imageType="image/png"
      trimWhitespace
      penColor={inkColor}
      minWidth={1}
      maxWidth={3}
      // The default of 5 drops the small loops of handwriting.
      minDistance={1}
      webviewContainerStyle={{ backgroundColor: paperColor }}
      webviewProps={WEB_VIEW_PROPS}
      onBegin={onBegin}
      onOK={(dataUrl) => onRead(isDot(dataUrl) ? null : dataUrl)}
      onEmpty={() => onRead(null)}
    />
  );
}

export const signature = { SignaturePad };
