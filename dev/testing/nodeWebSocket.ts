import NodeWebSocket from 'ws';

export function openNodeWebSocket(url: string): WebSocket {
  const socket = new NodeWebSocket(url);
  // Node throws an error event that has no listener. A close event follows each one.
  socket.on('error', () => undefined);
  // `ws` implements the members of the standard interface that the app uses.
  return socket as unknown as WebSocket;
}
