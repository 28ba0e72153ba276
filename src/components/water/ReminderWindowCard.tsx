import { useState, type ReactNode } from 'react';
import { toReferenceTime, type ClockTime } from '../../domain/reminders/clockTime';
import {
  reminderSettingsSchema,
  type ReminderSettings,
} from '../../domain/reminders/reminderSettings';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import type { IconName } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { IconTile } from '../ui/Tile';

type ReminderWindow = Pick<ReminderSettings, 'startTime' | 'endTime'>;

interface TimeRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  time: ClockTime;
  onChange: (time: ClockTime) => void;
}

function TimeRow({ icon, title, subtitle, time, onChange }: TimeRowProps): ReactNode {
  const { TimePicker, locale } = useServices();
  const { formatTime } = useFormatter();
  const timeText = formatTime(toReferenceTime(time));
  const picker = (
    <TimePicker
      accessibilityLabel={title}
      value={time}
      uses24HourClock={locale.uses24HourClock}
      onChange={onChange}
      renderButton={(openPicker) => (
        <Button
          label={timeText}
          accessibilityLabel={`${title}, ${timeText}`}
          size="small"
          variant="tonal"
          onPress={openPicker}
        />
      )}
    />
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} />}
      accessory={picker}
    />
  );
}

interface ReminderWindowCardProps {
  settings: ReminderSettings;
  onChange: (window: ReminderWindow) => unknown;
}

/** Reports only valid windows. An invalid one stays on screen, so that either time can fix it. */
export function ReminderWindowCard({ settings, onChange }: ReminderWindowCardProps): ReactNode {
  const [draft, setDraft] = useState({ startTime: settings.startTime, endTime: settings.endTime });

  function findErrorMessage(window: ReminderWindow): string | undefined {
    return reminderSettingsSchema.safeParse({ ...settings, ...window }).error?.issues[0]?.message;
  }

  function changeWindow(window: ReminderWindow): void {
    setDraft(window);
    if (findErrorMessage(window) === undefined) onChange(window);
  }

  return (
    <>
      <ListCard>
        <TimeRow
          icon="sunny-outline"
          title="Start time"
          time={draft.startTime}
          onChange={(startTime) => changeWindow({ ...draft, startTime })}
        />
        <TimeRow
          icon="moon-outline"
          title="End time"
          subtitle={draft.endTime < draft.startTime ? 'The next day' : undefined}
          time={draft.endTime}
          onChange={(endTime) => changeWindow({ ...draft, endTime })}
        />
      </ListCard>
      <FieldError message={findErrorMessage(draft)} />
    </>
  );
}
