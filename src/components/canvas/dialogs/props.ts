import type {Canvas} from '@hooks/canvas/useCanvas';

export interface CanvasDialogProps {
  canvas: Canvas;
  onClose(): void;
}
