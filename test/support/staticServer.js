const http = require('node:http');
const serve = require('serve-handler');

/** Serves a web export on loopback as any static host would. Resolves to `{ url, close }`. */
function serveFolder(folder, port = 0) {
  const options = {
    public: folder,
    etag: true,
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = http.createServer((request, response) => serve(request, response, options));
  const close = () => server.close().closeAllConnections();
  return new Promise((resolve, reject) => {
    server.on('error', reject);
    server.listen(port, '127.0.0.1', () =>
      resolve({ url: `http://127.0.0.1:${server.address().port}`, close }),
    );
  });
}

module.exports = { serveFolder };
