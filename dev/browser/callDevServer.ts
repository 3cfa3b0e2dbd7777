import type {DevRoutes} from '../protocol';

/** Works whatever the phone's network switch says. */
export const callDevServer = async <Name extends keyof DevRoutes>(
  name: Name,
  ...[body]: Parameters<DevRoutes[Name]>
): Promise<ReturnType<DevRoutes[Name]>> => {
  const reply = await fetch(`/dev/${name}`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body ?? {}),
  });
  if (!reply.ok) {
    throw new Error(`The dev server answered ${name} with ${reply.status}.`);
  }
  return reply.json();
};
