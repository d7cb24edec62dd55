import type { PointerEvent } from 'react';

import type { SignaturePadProps } from '@/lib/device/services';

const CANVAS_WIDTH = 700;
const CANVAS_HEIGHT = 360;

export function BrowserSignaturePad({ inkColor, onChange }: SignaturePadProps) {
  function drawSegment({
    currentTarget: canvas,
    nativeEvent,
    buttons,
    type,
  }: PointerEvent<HTMLCanvasElement>) {
    const context = canvas.getContext('2d');
    if (!context || buttons === 0) return;
    if (type === 'pointerdown') context.beginPath();
    Object.assign(context, {
      strokeStyle: inkColor,
      lineWidth: 5,
      lineCap: 'round',
      lineJoin: 'round',
    });
    context.lineTo(
      (nativeEvent.offsetX * CANVAS_WIDTH) / canvas.clientWidth,
      (nativeEvent.offsetY * CANVAS_HEIGHT) / canvas.clientHeight,
    );
    context.stroke();
  }

  return (
    <canvas
      width={CANVAS_WIDTH}
      height={CANVAS_HEIGHT}
      style={{ width: '100%', height: '100%', touchAction: 'none' }}
      onPointerDown={drawSegment}
      onPointerMove={drawSegment}
      onPointerUp={({ currentTarget }) => onChange(currentTarget.toDataURL().replace(/^.*,/, ''))}
    />
  );
}
