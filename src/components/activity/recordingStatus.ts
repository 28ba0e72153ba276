import type { Tone } from '../../theme/colors';
import type { LiveRecording } from '../../usecases/tracking/readLiveRecording';
import type { IconName } from '../ui/Icon';

interface RecordingStatus {
  label: string;
  icon: IconName;
  tone: Tone;
}

const RECORDING_STATUSES = {
  waiting: { label: 'Waiting for GPS', icon: 'locate', tone: 'neutral' },
  weak: { label: 'Weak GPS', icon: 'warning', tone: 'warning' },
  good: { label: 'Recording', icon: 'radio-button-on', tone: 'success' },
  paused: { label: 'Paused', icon: 'pause', tone: 'neutral' },
  finished: { label: 'Not saved yet', icon: 'flag', tone: 'warning' },
} as const;

export function getRecordingStatus({ recording, signal }: LiveRecording): RecordingStatus {
  return RECORDING_STATUSES[recording.state === 'recording' ? signal : recording.state];
}
