// Runs inside Chromium: the app's renderer on a plain canvas, for scripts and pixel tests.
import { loadAirway } from '../../airway/model';
import airwayRecords from '../../assets/airway.json';
import { createEndoscopeRenderer } from '../../rendering/endoscopeRenderer';

loadAirway(airwayRecords);

export function createCanvasContext(sizePx) {
  const canvas = Object.assign(document.createElement('canvas'), { width: sizePx, height: sizePx });
  const gl = canvas.getContext('webgl2', { antialias: false, preserveDrawingBuffer: true });
  gl.endFrameEXP = () => gl.flush();
  return { canvas, gl };
}

window.createView = function createView(sizePx) {
  const { canvas, gl } = createCanvasContext(sizePx);
  // A clock that stands still keeps the render target at full size.
  const renderer = createEndoscopeRenderer(gl, () => 0);
  const drawFrame = (frame) => renderer.render({ timeMs: 0, lesion: null, effects: {}, ...frame });
  return { canvas, gl, drawFrame, dispose: renderer.dispose };
};
