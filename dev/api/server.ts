import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { WebSocketServer } from 'ws';

import { buildBalance, buildCustomer, buildItem } from '../testing/factories';
import { type ApiRequest, type ApiResponse, handleRequest, TOKEN } from './routes';
import { type ApiState, type CannedPage, countRowsFrom, createApiState } from './state';

/** Calls `handle` to let the request take effect. Returning null drops the connection. */
type Interceptor = (
  request: ApiRequest,
  handle: () => ApiResponse,
) => ApiResponse | null | Promise<ApiResponse | null>;

export interface InMemoryApi extends ApiState {
  url: string;
  /** Replace this to inject a fault, or to answer a route that the API lacks. */
  intercept: Interceptor;
  stop(): Promise<void>;
}

const PENDING_COUNT_INTERVAL_MS = 100;
const CLOSE_CODE_SESSION_EXPIRED = 4401;

export const passThrough: Interceptor = (_request, handle) => handle();

function buildCannedPages(): CannedPage[] {
  return [
    {
      changes: {
        customers: [buildCustomer()],
        items: [buildItem()],
        customerBalances: [buildBalance()],
      },
    },
  ];
}

async function serveRequest(api: InMemoryApi, incoming: IncomingMessage, outgoing: ServerResponse) {
  const request = {
    method: incoming.method ?? '',
    url: new URL(incoming.url ?? '', api.url),
    token: incoming.headers.authorization?.replace('Bearer ', ''),
    body: await buffer(incoming),
  };
  const response = await api.intercept(request, () => handleRequest(api, request));
  if (!response) {
    outgoing.destroy();
    return;
  }
  const { status, body } = response;
  const isHtml = typeof body === 'string';
  outgoing.writeHead(status, { 'Content-Type': isHtml ? 'text/html' : 'application/json' });
  outgoing.end(isHtml ? body : JSON.stringify(body));
}

function emitPendingCounts(api: InMemoryApi, sockets: WebSocketServer): void {
  sockets.on('connection', (socket) =>
    socket.once('message', (message) => {
      const { token, cursor } = JSON.parse(String(message));
      if (token !== TOKEN) return socket.close(CLOSE_CODE_SESSION_EXPIRED);
      const timer = setInterval(() => {
        socket.send(JSON.stringify({ type: 'pending', count: countRowsFrom(api, Number(cursor)) }));
      }, PENDING_COUNT_INTERVAL_MS);
      socket.on('close', () => clearInterval(timer));
    }),
  );
}

/** Serves canned data on a free loopback port. It holds no business rules. */
export async function startInMemoryApi(pages = buildCannedPages()): Promise<InMemoryApi> {
  const server = createServer((incoming, outgoing) => void serveRequest(api, incoming, outgoing));
  const sockets = new WebSocketServer({ server, path: '/ws' });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const api: InMemoryApi = {
    ...createApiState(pages),
    // The address of a TCP server is never a string.
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    intercept: passThrough,
    async stop() {
      sockets.clients.forEach((socket) => socket.terminate());
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
  emitPendingCounts(api, sockets);
  return api;
}
