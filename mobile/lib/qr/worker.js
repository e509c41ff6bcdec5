// Reads pictures on a thread of its own, so that the screen never waits for one.
import { readQr } from './read-qr.js';

self.onmessage = ({ data: picture, ports: [answer] }) => {
  let text = null;
  try {
    text = readQr(picture);
  } finally {
    answer.postMessage(text);
  }
};
self.postMessage('ready');
