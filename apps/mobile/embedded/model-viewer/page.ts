// The 3D viewer page, hosted by `ModelViewer` in an iframe or a web view.
import { ModelViewerElement } from '@google/model-viewer';
import type { ViewerCommand, ViewerReport } from '../../src/services/assets/model-viewer.types';
import { postToApp, subscribeToApp } from '../app-bridge';

const sendReport: (report: ViewerReport) => void = postToApp;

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
viewer.addEventListener('load', () => finishLoading('loaded'));
viewer.addEventListener('error', () => finishLoading('failed'));
addEventListener('unhandledrejection', (event) => {
  event.preventDefault();
  finishLoading('failed');
});
document.body.append(viewer);

function finishLoading(report: ViewerReport): void {
  if (viewer.src) URL.revokeObjectURL(viewer.src);
  sendReport(report);
}

const chunks: BlobPart[] = [];

subscribeToApp((command: ViewerCommand) => {
  switch (command.type) {
    case 'setAppearance':
      document.body.style.backgroundColor = command.backgroundColor;
      viewer.alt = command.label;
      break;
    case 'loadObjectUrl':
      viewer.src = command.objectUrl;
      break;
    case 'appendChunk':
      chunks.push(Uint8Array.from(atob(command.base64), (character) => character.charCodeAt(0)));
      break;
    case 'loadChunks':
      viewer.src = URL.createObjectURL(new Blob(chunks.splice(0)));
  }
});

sendReport(document.createElement('canvas').getContext('webgl2') ? 'ready' : 'failed');
