import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type {ReactElement} from 'react';
import {describeHandOver} from '../standIns/handOvers';
import type {DevPhone} from './devPhone';
import {usePhoneState} from './usePhoneState';

type Props = {phone: DevPhone};

export const SystemBars = ({phone}: Props): ReactElement => {
  const {now, timeZone, isOnline, handOvers} = usePhoneState(phone);
  const Signal = isOnline ? Wifi : Plane;
  const handOver = handOvers.at(-1);
  const time = new Date(now).toLocaleTimeString(navigator.language, {
    timeZone,
    timeStyle: 'short',
  });

  return (
    <>
      <div className="status-bar" data-text={time}>
        <Signal size={17} />
        <BatteryFull size={22} />
      </div>
      {handOver && (
        <div
          key={handOvers.length}
          className="hand-over"
          data-text={describeHandOver(handOver)}
        />
      )}
    </>
  );
};
