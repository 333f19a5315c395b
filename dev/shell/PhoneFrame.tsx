import { useEffect, useRef, useState } from 'react';
import type { PhoneControls } from '../stand-ins/types';
import { ControlPanel } from './ControlPanel';
import { SystemOutput } from './SystemOutput';

export function PhoneFrame({ phoneId }: { phoneId: string }) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<PhoneControls>();

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent): void {
      const phoneWindow = frameRef.current?.contentWindow;
      if (phoneWindow && source === phoneWindow && data === 'phone-ready') {
        setControls(phoneWindow.phoneControls);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <section className="phone">
      <h2>{phoneId}</h2>
      <iframe
        ref={frameRef}
        title={phoneId}
        src={`phone.html?phone=${encodeURIComponent(phoneId)}`}
        allow="camera"
      />
      {controls && (
        <>
          <ControlPanel
            controls={controls}
            onRestart={() => frameRef.current?.contentWindow?.location.reload()}
          />
          <SystemOutput controls={controls} />
        </>
      )}
    </section>
  );
}
