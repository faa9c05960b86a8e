import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const POLL_INTERVAL_MS = 50;
/** A paused video or a stalled upload never finishes by itself. */
const DRAIN_TIMEOUT_MS = 8000;

/** Makes `server.close()` wait for the requests in flight, but not for connections that are only kept alive. */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  const httpServer = server.server;
  const sockets = new Set<Socket>();
  httpServer.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function closeIdleConnections(): void {
    httpServer.closeIdleConnections();
    // Node does not count a connection as idle before its first request.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  server.addHook('preClose', (done) => {
    const pollTimer = setInterval(closeIdleConnections, POLL_INTERVAL_MS).unref();
    httpServer.once('close', () => clearInterval(pollTimer));
    setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    done();
  });
}
