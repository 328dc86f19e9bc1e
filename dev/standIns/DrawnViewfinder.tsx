import { useEffect, useImperativeHandle, useRef, useSyncExternalStore } from 'react';
import type { ViewfinderProps } from '../../libs/ports/journal';
import { FLAME_CORE, FLAME_OUTLINE } from '../../libs/common/flameShape';
import { FLAME_COLORS } from '../../libs/common/palette';
import { control } from '../controls';

const session = control('cameraSession', 'The camera', ['starts', 'is still starting']);

const [WIDTH, HEIGHT] = [1440, 1920];
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

function drawCandle(pen: CanvasRenderingContext2D) {
  const glow = pen.createRadialGradient(720, 820, 60, 720, 820, 1100);
  glow.addColorStop(0, '#8A4B1C');
  glow.addColorStop(1, '#120A08');
  pen.resetTransform();
  pen.fillStyle = glow;
  pen.fillRect(0, 0, WIDTH, HEIGHT);
  pen.fillStyle = '#EBD9B8';
  pen.fillRect(570, 1060, 300, HEIGHT);
  pen.setTransform(4.5, 0, 0, 4.5, 495, 600);
  pen.fillStyle = FLAME_COLORS.tip;
  pen.fill(new Path2D(FLAME_OUTLINE));
  pen.fillStyle = FLAME_COLORS.core;
  pen.fill(new Path2D(FLAME_CORE));
}

/** A camera that always sees a candle. */
export function DrawnViewfinder({ ref, onReadyChange }: ViewfinderProps) {
  const ready = useSyncExternalStore(session.watch, session.get) === 'starts';
  useEffect(() => onReadyChange(ready), [onReadyChange, ready]);
  const canvas = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const pen = canvas.current?.getContext('2d');
    if (pen) {
      drawCandle(pen);
    }
  }, []);
  useImperativeHandle(ref, () => ({
    capture: async () => canvas.current?.toDataURL('image/jpeg') ?? '',
  }));
  return <canvas ref={canvas} width={WIDTH} height={HEIGHT} style={FILL} />;
}
