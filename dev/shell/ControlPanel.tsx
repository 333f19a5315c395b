import { useEffect, useState } from 'react';
import drawnFaceUrl from '../assets/drawn-face.svg?url';
import type {
  CameraSource,
  PhoneControls,
  PhoneSettings,
} from '../stand-ins/types';

const CAMERA_SOURCES: Record<string, CameraSource> = {
  'Drawn face': { kind: 'picture', url: drawnFaceUrl },
  Webcam: { kind: 'webcam' },
  Nothing: { kind: 'none' },
};

interface ControlPanelProps {
  controls: PhoneControls;
  onRestart(): void;
}

export function ControlPanel({ controls, onRestart }: ControlPanelProps) {
  const [settings, setSettings] = useState(controls.getSettings);
  const [cameraSources, setCameraSources] = useState(CAMERA_SOURCES);
  const [cameraSourceName, setCameraSourceName] = useState('Drawn face');

  useEffect(() => setSettings(controls.getSettings()), [controls]);
  useEffect(
    () => controls.setCameraSource(cameraSources[cameraSourceName]),
    [controls, cameraSources, cameraSourceName],
  );

  function updateSettings(changes: Partial<PhoneSettings>): void {
    setSettings({ ...settings, ...changes });
    void controls.updateSettings(changes);
  }

  function showPicture(file: File | undefined): void {
    if (file !== undefined) {
      const source: CameraSource = {
        kind: 'picture',
        url: URL.createObjectURL(file),
      };
      setCameraSources({ ...cameraSources, [file.name]: source });
      setCameraSourceName(file.name);
    }
  }

  return (
    <div className="controls">
      <Checkbox
        label="Airplane mode"
        isChecked={settings.isAirplaneMode}
        onChange={isAirplaneMode => updateSettings({ isAirplaneMode })}
      />
      <Checkbox
        label="Camera denied"
        isChecked={settings.cameraPermission === 'blocked'}
        onChange={isDenied =>
          updateSettings({ cameraPermission: isDenied ? 'blocked' : 'granted' })
        }
      />
      <Checkbox
        label="Disk full"
        isChecked={settings.isDiskFull}
        onChange={isDiskFull => updateSettings({ isDiskFull })}
      />
      <label>
        Camera sees
        <select
          value={cameraSourceName}
          onChange={event => setCameraSourceName(event.target.value)}
        >
          {Object.keys(cameraSources).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <label>
        or a picture
        <input
          type="file"
          accept="image/*"
          onChange={event => showPicture(event.target.files?.[0])}
        />
      </label>
      <button onClick={onRestart}>Restart app</button>
      <button onClick={() => controls.erase().then(onRestart)}>
        Erase phone
      </button>
    </div>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}
