import { useState, type ReactNode } from 'react';
import { Button } from '../../src/components/ui/Button';
import type { FakeServices } from '../fakes/createFakeServices';
import { SIMULATED_SIGNALS } from '../fakes/FakeLocationTracker';
import { PanelChoices, PanelSection } from './PanelSection';

const ACCESS_OPTIONS = ['undetermined', 'granted', 'denied', 'approximate', 'servicesOff'] as const;
const MAP_STATUSES = ['available', 'unavailable', 'offline'] as const;
const SPEED_OPTIONS = ['1×', '10×', '60×'];
const FAST_FORWARD_SEC = 600;

interface SettingProps<Value> {
  options: readonly Value[];
  initialValue: Value;
  onChange: (value: Value) => void;
}

function Setting<Value extends string>(props: SettingProps<Value>): ReactNode {
  const [value, setValue] = useState(props.initialValue);
  function handleChange(newValue: Value): void {
    setValue(newValue);
    props.onChange(newValue);
  }
  return <PanelChoices options={props.options} value={value} onChange={handleChange} />;
}

export function TrackingPanel({ services }: { services: FakeServices }): ReactNode {
  const { locationTracker, mapProvider, operatingSystem } = services;
  return (
    <>
      <PanelSection title="GPS playback speed and signal">
        <Setting
          options={SPEED_OPTIONS}
          initialValue={`${locationTracker.playbackSpeed}×`}
          onChange={(speed) => Object.assign(locationTracker, { playbackSpeed: parseInt(speed) })}
        />
        <Setting
          options={SIMULATED_SIGNALS}
          initialValue={locationTracker.signal}
          onChange={(signal) => Object.assign(locationTracker, { signal })}
        />
        <Button
          label="Skip ahead 10 minutes"
          size="small"
          variant="tonal"
          onPress={() => locationTracker.fastForward(FAST_FORWARD_SEC)}
        />
      </PanelSection>
      <PanelSection title="Location access">
        <Setting
          options={ACCESS_OPTIONS}
          initialValue={locationTracker.permission}
          onChange={(permission) => {
            Object.assign(locationTracker, { permission });
            operatingSystem.emitForeground();
          }}
        />
      </PanelSection>
      <PanelSection title="Map service (read when a map opens)">
        <Setting
          options={MAP_STATUSES}
          initialValue={mapProvider.status}
          onChange={(status) => Object.assign(mapProvider, { status })}
        />
      </PanelSection>
    </>
  );
}
