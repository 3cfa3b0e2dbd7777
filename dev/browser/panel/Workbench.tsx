import {useRef, useState, type ReactElement} from 'react';
import type {DevPhone} from '../phone/devPhone';
import {DevPanel} from './DevPanel';

/** The app runs in a frame, so that the phone's screen is its whole window. */
export const Workbench = (): ReactElement => {
  const frame = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<DevPhone>();
  const [isPanelOpen, setPanelOpen] = useState(false);

  return (
    <>
      <iframe
        ref={frame}
        title="Phone"
        src={`/phone.html${window.location.search}`}
        onLoad={() => frame.current?.contentWindow?.devPhone?.then(setPhone)}
      />
      <button
        className="panel-handle"
        aria-expanded={isPanelOpen}
        onClick={() => setPanelOpen(!isPanelOpen)}
      >
        Dev panel
      </button>
      <aside aria-label="Dev panel">
        {phone ? (
          <DevPanel
            phone={phone}
            onRestart={() => frame.current?.contentWindow?.location.reload()}
          />
        ) : (
          <p className="muted">Starting the phone…</p>
        )}
      </aside>
    </>
  );
};
