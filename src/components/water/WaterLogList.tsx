import type { ReactNode } from 'react';
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';
import { toLocalDate } from '../../domain/dates/localDate';
import type { WaterLog } from '../../domain/water/waterLog';
import { useFormatter } from '../../hooks/useFormatter';
import { useVolumeFormatter } from '../../hooks/useVolumeFormatter';
import { useDeleteWaterWithUndo } from '../../hooks/water';
import { TRANSITION_MS } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { WaterTile } from './WaterTile';

function WaterLogRow({ log }: { log: WaterLog }): ReactNode {
  const { formatTime } = useFormatter();
  const formatVolume = useVolumeFormatter();
  const deleteLog = useDeleteWaterWithUndo();
  const amountText = formatVolume(log.ml);
  const isBackdated = log.date < toLocalDate(log.timestamp);
  const timeText = isBackdated ? 'Added later' : formatTime(log.timestamp);
  return (
    <SwipeToDelete onDelete={() => deleteLog(log)}>
      {(actionProps) => (
        <ListRow
          title={amountText}
          subtitle={timeText}
          leading={<WaterTile />}
          accessory={
            <IconButton
              icon="close-outline"
              variant="plain"
              accessibilityLabel={`Delete ${amountText}, ${timeText}`}
              onPress={() => deleteLog(log)}
            />
          }
          {...actionProps}
        />
      )}
    </SwipeToDelete>
  );
}

export function WaterLogList({ logs }: { logs: readonly WaterLog[] }): ReactNode {
  if (logs.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="water-outline"
          title="No water logged yet"
          message="Tap a glass above each time you have one."
        />
      </Card>
    );
  }
  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <Card variant="list">
        {logs.map((log, index) => (
          <Animated.View
            key={log.id}
            entering={FadeIn.duration(TRANSITION_MS)}
            exiting={FadeOut.duration(TRANSITION_MS)}
            layout={LinearTransition.duration(TRANSITION_MS)}
          >
            {index > 0 && <Divider />}
            <WaterLogRow log={log} />
          </Animated.View>
        ))}
      </Card>
    </LayoutAnimationConfig>
  );
}
