import {AppRegistry} from 'react-native';
import {name as appName} from '../../../app.json';
import {launch} from '../../../src/app/launch';
import type {Device} from '../standIns/device';
import {scaleText} from './scaleText';

type Runtime = ReturnType<typeof launch>;

/**
 * Shows the app once it is in the foreground. The function that it returns
 * starts it with no screen, as a phone does for a notification's action.
 */
export const hostApp = ({services, switches}: Device): (() => Runtime) => {
  let runtime: Runtime | undefined;
  let isShown = false;
  const wake = (): Runtime => (runtime ??= launch(services));

  const showIfOpened = (): void => {
    if (!isShown && switches.get().app === 'foreground') {
      isShown = true;
      wake();
      AppRegistry.runApplication(appName, {
        rootTag: document.getElementById('app'),
      });
    }
  };

  if (switches.get().textScale !== 1) {
    scaleText(switches.get().textScale);
  }
  switches.subscribe(showIfOpened);
  showIfOpened();
  return wake;
};
