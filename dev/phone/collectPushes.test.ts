import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {createStillClock} from '../standIns/adjustableClock';
import {createLocalPushChannel} from '../standIns/localPushChannel';
import {collectPushes} from './collectPushes';

test("pushes queued for the device's token are delivered to onMessage", async () => {
  const server = createServer(async (request, response) =>
    response.end(
      JSON.stringify([{path: request.url, ...(await json(request))}]),
    ),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const push = createLocalPushChannel({get: async () => 'local-1'});

  collectPushes(
    {
      apiUrl: `http://127.0.0.1:${server.address().port}`,
      clock: createStillClock(0),
      network: {isOnline: () => true},
    },
    push,
  );
  const message = await new Promise(push.onMessage);
  server.close();

  expect(message).toEqual({path: '/dev/pushes/collect', token: 'local-1'});
});
