// The 3D viewer page. The host (an iframe's parent or the native web view) sends it the model's bytes.
import { ModelViewerElement } from '@google/model-viewer';
import type { ViewerCommand, ViewerEvent } from '../../src/components/assets/model-frame.types';

const { ReactNativeWebView: nativeBridge } = window as {
  ReactNativeWebView?: { postMessage(text: string): void };
};

function emitEvent(event: ViewerEvent): void {
  if (nativeBridge) nativeBridge.postMessage(event);
  else parent.postMessage(event, location.origin);
}

// Blocks the URLs that a model references, and the CDN that model-viewer loads its decoders from.
const contentPolicy = document.createElement('meta');
contentPolicy.httpEquiv = 'Content-Security-Policy';
contentPolicy.content = "default-src blob: data: 'unsafe-inline' 'wasm-unsafe-eval'";
document.head.append(contentPolicy);

const viewer = new ModelViewerElement();
viewer.cameraControls = true;
viewer.cameraOrbit = '-30deg 70deg auto';
viewer.interactionPrompt = 'none';
viewer.shadowIntensity = 1;
viewer.style.cssText = 'width:100%;height:100%;--progress-bar-height:0';
viewer.addEventListener('load', () => emitEvent('loaded'));
viewer.addEventListener('error', () => emitEvent('failed'));
addEventListener('unhandledrejection', (event) => {
  event.preventDefault();
  emitEvent('failed');
});
document.body.append(viewer);

function loadModel(model: Blob): void {
  if (document.createElement('canvas').getContext('webgl2')) viewer.src = URL.createObjectURL(model);
  else emitEvent('failed');
}

const chunks: BlobPart[] = [];

function handleCommand(command: ViewerCommand): void {
  if (command.type === 'load') loadModel(new Blob(chunks.splice(0)));
  else chunks.push(Uint8Array.from(atob(command.base64), (character) => character.charCodeAt(0)));
}

// Uses the capture phase, because the Android web view dispatches its messages on `document` without bubbling.
addEventListener(
  'message',
  ({ data, origin }: MessageEvent<unknown>) => {
    if (nativeBridge && typeof data === 'string') handleCommand(JSON.parse(data) as ViewerCommand);
    else if (origin === location.origin && data instanceof Blob) loadModel(data);
  },
  { capture: true },
);
emitEvent('ready');
