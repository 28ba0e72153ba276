import type { ReactNode } from 'react';
import { NewerDatabaseError } from '../../database/migrations/applyMigrations';
import type { PressHandler } from '../ui/PressableScale';
import { ErrorScreen } from './ErrorScreen';

const NEWER_VERSION_TEXT = {
  title: 'Update Oatmile to continue',
  message: 'Your records were saved by a newer version of Oatmile. They haven’t been changed.',
};
const OPEN_FAILURE_TEXT = {
  title: 'Oatmile couldn’t open your records',
  message: 'Nothing has been deleted. Check that your phone has free storage, then try again.',
};

export function DatabaseErrorScreen(props: { error: Error; onRetry: PressHandler }): ReactNode {
  const text = props.error instanceof NewerDatabaseError ? NEWER_VERSION_TEXT : OPEN_FAILURE_TEXT;
  return <ErrorScreen {...text} onRetry={props.onRetry} />;
}
