import type {ReactElement} from 'react';
import {needsRestart, type Switches} from '../phone/switches';
import {describeHandOver} from '../standIns/handOvers';
import {Card, type PhoneProps} from './Card';
import {Choice, Toggle} from './fields';
import {useTask} from './useTask';

type Props = PhoneProps & {onRestart: () => void};

const zones: Record<string, string> = Object.fromEntries([
  ['', 'As this computer'],
  ...Intl.supportedValuesOf('timeZone').map(zone => [zone, zone]),
]);
const textScales: Record<string, string> = {
  '1.0': '100%',
  '1.3': '130%',
  '2.0': '200%',
};

export const PhoneCard = ({phone, state, onRestart}: Props): ReactElement => {
  const task = useTask();
  const {switches} = state;
  const handOver = state.handOvers.at(-1);
  const flip = (change: Partial<Switches>): void => {
    phone.flip(change);
    if (needsRestart(change)) {
      onRestart();
    }
  };

  return (
    <Card title="Phone" task={task}>
      <Toggle
        label="Network"
        isOn={switches.online}
        onChange={online => flip({online})}
      />
      <Choice
        label="App"
        value={switches.app}
        options={{
          foreground: 'Open',
          background: 'In the background',
          closed: 'Closed',
        }}
        onChange={app => flip({app})}
      />
      <Choice
        label="Time zone"
        value={switches.timeZone ?? ''}
        options={zones}
        onChange={zone => flip({timeZone: zone || null})}
      />
      <Choice
        label="Text size"
        value={switches.textScale.toFixed(1)}
        options={textScales}
        onChange={scale => flip({textScale: Number(scale)})}
      />
      <Toggle
        label="Push"
        isOn={switches.push}
        onChange={push => flip({push})}
      />
      <Toggle
        label="In-app calls"
        isOn={switches.calls}
        onChange={calls => flip({calls})}
      />
      <Choice
        label="Next support call"
        value={switches.callOutcome}
        options={{
          completed: 'Is answered',
          no_answer: 'Rings out',
          failed: 'Fails',
        }}
        onChange={callOutcome => flip({callOutcome})}
      />
      <div className="buttons">
        <button onClick={onRestart}>Restart the app</button>
        <button onClick={() => task.run(phone.runBackgroundSync)}>
          Run background sync
        </button>
      </div>
      {handOver && <p role="status">{describeHandOver(handOver)}</p>}
    </Card>
  );
};
