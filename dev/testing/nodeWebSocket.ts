import type NodeWebSocket from 'ws';

// Jest resolves the package's own entry to its browser build, which only throws.
const WebSocketClient = jest.requireActual<typeof NodeWebSocket>('../../node_modules/ws/index.js');

export function openNodeWebSocket(url: string): WebSocket {
  const socket = new WebSocketClient(url);
  // Node throws an error event that has no listener. A close event follows each one.
  socket.on('error', () => undefined);
  // `ws` implements the members of the standard interface that the app uses.
  return socket as unknown as WebSocket;
}
