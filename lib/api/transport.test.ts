import { onlineManager } from '@tanstack/react-query';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { boundedFetch } from './transport';

test('the deadline covers a body that starts and never ends, and the app is then offline', async () => {
  const server = createServer((_request, response) => response.write('{"venues":['));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const fetching = jest.spyOn(globalThis, 'fetch');
  jest.useFakeTimers();

  const reply = boundedFetch(`http://127.0.0.1:${server.address().port}`);
  expect((await fetching.mock.results[0].value).status).toBe(200);
  jest.advanceTimersByTime(12_000);

  await expect(reply).rejects.toMatchObject({ reason: 'unreachable' });
  expect(onlineManager.isOnline()).toBe(false);
  server.close();
});
