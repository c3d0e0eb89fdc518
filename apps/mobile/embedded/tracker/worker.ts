import { createTrackerMessageHandler, type TrackerWorkerInput } from '@nearhand/recognition/tracking';

const handleMessage = createTrackerMessageHandler((message) => self.postMessage(message));
self.onmessage = ({ data }: MessageEvent<TrackerWorkerInput>) => handleMessage(data);
