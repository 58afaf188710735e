const WORKER_SOURCE = `
  onmessage = async ({data: {bitmap, options}, ports: [port]}) => {
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
    canvas.getContext('2d', {willReadFrequently: true}).drawImage(bitmap, 0, 0);
    bitmap.close();
    port.postMessage(await canvas.convertToBlob(options));
  };
`;

let worker: Worker | undefined;

/** Draws an image, then encodes it off the main thread, as a phone does. */
export function encodeDrawing(
  size: {width: number; height: number},
  options: ImageEncodeOptions,
  drawImage: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  drawImage(canvas.getContext('2d', {willReadFrequently: true})!);
  const bitmap = canvas.transferToImageBitmap();
  const {port1, port2} = new MessageChannel();
  worker ??= new Worker(URL.createObjectURL(new Blob([WORKER_SOURCE])));
  worker.postMessage({bitmap, options}, [bitmap, port2]);
  return new Promise(resolve => {
    port1.onmessage = ({data}) => {
      port1.close();
      resolve(data);
    };
  });
}
