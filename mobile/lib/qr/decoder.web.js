let worker;

/** Starts our own decoder. Chrome on Android has one too, but without Play Services it finds nothing, and says nothing. */
export async function loadDecoder() {
  worker ??= await new Promise((resolve, reject) => {
    const starting = new Worker(new URL('./worker.js', window.location.href));
    starting.onmessage = () => resolve(starting);
    starting.onerror = () => reject(new Error('The decoder did not load.'));
  });
  return true;
}

/** The text of the QR code in a canvas's `ImageData`, which is used up; null for none, or until the decoder is loaded. */
export function decode({ width, height, data }) {
  if (!worker) return Promise.resolve(null);
  const { port1, port2 } = new MessageChannel();
  worker.postMessage({ width, height, data }, [port2, data.buffer]);
  return new Promise((resolve) => {
    port1.onmessage = (answer) => {
      port1.close();
      resolve(answer.data);
    };
  });
}
