// The two ends of a call into a web worker. Each call has its own channel for the answer.

/** Resolves, once the worker's script has loaded, to a function that calls its handler. */
export function connectTo(worker) {
  const call = (request) =>
    new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }) => {
        port1.close();
        return data.error ? reject(data.error) : resolve(data.result);
      };
      worker.postMessage(request, [port2]);
    });
  return new Promise((resolve, reject) => {
    worker.onmessage = () => resolve(call);
    worker.onerror = (event) => reject(new Error(event.message ?? 'The worker did not load.'));
  });
}

/** Inside a worker: answers each call with `handler(request)`. */
export function serve(handler) {
  self.onmessage = ({ data, ports: [port] }) =>
    handler(data).then(
      (result) => port.postMessage({ result }),
      (error) => port.postMessage({ error }),
    );
  self.postMessage('ready');
}
