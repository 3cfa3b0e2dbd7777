import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {createStillClock} from '../standIns/adjustableClock';
import {createLocalPushChannel} from '../standIns/localPushChannel';
import {collectPushes} from './collectPushes';

test("the pushes held for this phone's token reach the app", async () => {
  const server = createServer(async (request, reply) =>
    reply.end(JSON.stringify([{path: request.url, ...(await json(request))}])),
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
