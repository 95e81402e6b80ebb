import { Mutex } from 'async-mutex';

import type { ImageProcessor } from '../ports';
import type { ResizeReply, ResizeRequest } from './imageWorker.web';
import { createTemporaryFile, readUri } from './temporaryFiles.web';

function startWorker() {
  const worker = new Worker(new URL('./imageWorker.web', window.location.href));
  const client = {
    broken: false,
    ask: (request: ResizeRequest) =>
      new Promise<ResizeReply>((resolve) => {
        worker.onmessage = ({ data }: MessageEvent<ResizeReply>) => resolve(data);
        worker.onerror = () => resolve({ failure: 'The part of the app that resizes photos did not load.' });
        worker.postMessage(request);
      }),
  };
  worker.addEventListener('error', () => (client.broken = true));
  return client;
}

export function createImageProcessor(): ImageProcessor {
  // Started now, because on a first visit its script can only be loaded while there is a connection.
  let worker = startWorker();
  const oneAtATime = new Mutex();
  return {
    resize: (sourceUri, sizes) =>
      oneAtATime.runExclusive(async () => {
        const source = await readUri(sourceUri);
        if (worker.broken) worker = startWorker();
        const reply = await worker.ask({ source, sizes });
        if ('failure' in reply) throw new Error(reply.failure);
        return reply.copies.map(createTemporaryFile);
      }),
  };
}
