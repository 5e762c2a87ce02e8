import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy to PostgreSQL that simulates outages without touching the real server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const clientSockets = new Set();

  const listener = createServer((clientSocket) => {
    if (proxy.isRefusingConnections) return clientSocket.destroy();
    clientSockets.add(clientSocket);
    const serverSocket = connect(Number(target.port || 5432), target.hostname);
    pipeline(clientSocket, serverSocket, clientSocket, () => clientSockets.delete(clientSocket));
    clientSocket.on('data', (chunk) => {
      if (proxy.disconnectPattern?.test(chunk.toString())) clientSocket.destroy();
    });
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${listener.address().port}`;
  const proxy = {
    databaseUrl: proxyUrl.href,
    isRefusingConnections: false,
    /** A connection is dropped when it sends a statement that matches. */
    disconnectPattern: null,
    dropConnections: () => clientSockets.forEach((socket) => socket.destroy()),
    stop: () => listener.close(),
  };
  return proxy;
}
