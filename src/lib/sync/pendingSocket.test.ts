import { subscribeToPendingCount } from './pendingSocket';

function createSubscription() {
  const sockets: WebSocket[] = [];
  const openWebSocket = jest.fn(() => {
    // Only the members that the subscription calls are needed.
    const socket = { send: jest.fn(), close: jest.fn() } as unknown as WebSocket;
    sockets.push(socket);
    return socket;
  });
  const onCount = jest.fn();
  const unsubscribe = subscribeToPendingCount({
    serverUrl: 'https://sales.example',
    token: 'secret',
    cursor: '7',
    openWebSocket,
    onCount,
  });
  function emitEvent(handlerName: 'onopen' | 'onmessage' | 'onclose', event = {}) {
    const socket = sockets.at(-1);
    socket?.[handlerName]?.(event as never);
  }
  return { sockets, openWebSocket, onCount, unsubscribe, emitEvent };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the token travels in the first message, not in the address', () => {
  const { sockets, openWebSocket, emitEvent } = createSubscription();

  emitEvent('onopen');

  expect(openWebSocket).toHaveBeenCalledWith('wss://sales.example/ws');
  expect(sockets[0]?.send).toHaveBeenCalledWith('{"token":"secret","cursor":"7"}');
});

test('only a pending message reports a count', () => {
  const { onCount, emitEvent } = createSubscription();

  for (const data of ['<html>', '{"type":"other"}', '{"type":"pending","count":14}'])
    emitEvent('onmessage', { data });

  expect(onCount.mock.calls).toEqual([[14]]);
});

test('the delay before reconnecting doubles', () => {
  const { emitEvent } = createSubscription();

  const delays = [1, 2, 3].map(() => {
    const closedAt = Date.now();
    emitEvent('onclose', { code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  });

  expect(delays).toEqual([1000, 2000, 4000]);
});

test('a silent connection is replaced', () => {
  const { sockets } = createSubscription();

  jest.advanceTimersByTime(76_000);

  expect(sockets).toHaveLength(2);
});

test('a revoked session does not reconnect', () => {
  const { emitEvent } = createSubscription();

  emitEvent('onclose', { code: 4401 });

  expect(jest.getTimerCount()).toBe(0);
});

test('unsubscribing cancels a waiting reconnection', () => {
  const { emitEvent, unsubscribe } = createSubscription();
  emitEvent('onclose', { code: 1006 });

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
