import { useEffect, useState } from 'react';
import type { PhoneControls, SystemEvent } from '../stand-ins/types';

/** Shows the latest share sheet or system settings page that the app opened. */
export function SystemOutput({ controls }: { controls: PhoneControls }) {
  const [event, setEvent] = useState<SystemEvent>();

  useEffect(() => {
    controls.subscribeToSystemEvents(nextEvent => {
      if (nextEvent.kind !== 'haptic' && nextEvent.kind !== 'keepAwake') {
        setEvent(nextEvent);
      }
    });
  }, [controls]);

  switch (event?.kind) {
    case 'shareFile':
      return (
        <output>
          Share sheet:{' '}
          <a
            download={event.name}
            href={`data:${event.type},${encodeURIComponent(event.text)}`}
          >
            {event.name}
          </a>
          <pre>{event.text}</pre>
        </output>
      );
    case 'shareText':
      return (
        <output>
          Share sheet:<pre>{event.text}</pre>
        </output>
      );
    case 'openAppSettings':
      return <output>The app opened its page in the system settings.</output>;
    case 'openDateSettings':
      return <output>The app opened the date and time settings.</output>;
    default:
      return null;
  }
}
