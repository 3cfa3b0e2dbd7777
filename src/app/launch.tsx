import type {ReactElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {name} from '../../app.json';
import {createRuntime, type Runtime} from '../features/runtime/createRuntime';
import type {Services} from '../shared/ports/services';

/** The runtime starts at once, since a notification's action opens no screen. */
export const launch = (services: Services): Runtime => {
  const runtime = createRuntime(services);
  const Root = (): ReactElement => <App runtime={runtime} />;
  AppRegistry.registerComponent(name, () => Root);
  return runtime;
};
