import { useImperativeHandle, useRef } from 'react';

const PIXEL_RATIO = 2;

function SignaturePad({ ref, inkColor, onBegin, onRead }) {
  const canvasRef = useRef(null);
  const isEmptyRef = useRef(true);
  const getContext = () => canvasRef.current.getContext('2d');

  function clearCanvas() {
    const canvas = canvasRef.current;
    canvas.width = canvas.clientWidth * PIXEL_RATIO;
    canvas.height = canvas.clientHeight * PIXEL_RATIO;
    canvas.getContext('2d').scale(PIXEL_RATIO, PIXEL_RATIO);
    isEmptyRef.current = true;
  }

  useImperativeHandle(ref, () => ({
    clear: clearCanvas,
    read: () => onRead(isEmptyRef.current ? null : canvasRef.current.toDataURL('image/png')),
  }));

  function beginStroke({ pointerId, nativeEvent }) {
    if (isEmptyRef.current) {
      clearCanvas();
    }
    canvasRef.current.setPointerCapture(pointerId);
    Object.assign(getContext(), { strokeStyle: inkColor, lineWidth: 3, lineCap: 'round', lineJoin: 'round' });
    getContext().beginPath();
    getContext().moveTo(nativeEvent.offsetX, nativeEvent.offsetY);
    onBegin();
  }

  function extendStroke({ pointerId, nativeEvent }) {
    if (canvasRef.current.hasPointerCapture(pointerId)) {
      getContext().lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
      getContext().stroke();
      isEmptyRef.current = false;
    }
  }

  return (
    <canvas
      ref={canvasRef}
      onPointerDown={beginStroke}
      onPointerMove={extendStroke}
      style={{ position: 'absolute', width: '100%', height: '100%', touchAction: 'none' }}
    />
  );
}

export const signature = { SignaturePad };
