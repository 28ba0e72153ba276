import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../domain/dates/localDate';
import { usePolledStepStatus, useStepWeek } from '../../hooks/steps';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { useStackNavigation } from '../../navigation/stack';
import { AnimatedFigure } from '../ui/AnimatedFigure';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { PressableScale, type PressHandler } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import { StepSparkline } from './StepSparkline';
import { LIVE_STEPS_TITLE, useStepRemedy } from './useStepRemedy';

interface CardButtonProps {
  title: string;
  accessibilityLabel: string;
  onPress: PressHandler;
  children: ReactNode;
}

function CardButton({ title, accessibilityLabel, onPress, children }: CardButtonProps): ReactNode {
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Card style={styles.card}>
        <Text variant="caption" color="onSurfaceVariant" style={styles.title}>
          {title}
        </Text>
        {children}
      </Card>
    </PressableScale>
  );
}

export function TodayStepsCard({ date }: { date: LocalDate }): ReactNode {
  const navigation = useStackNavigation();
  const { formatNumber } = useFormatter();
  const today = useToday();
  const week = useStepWeek(date).data;
  const status = usePolledStepStatus().data;
  const remedy = useStepRemedy();
  const record = week?.endRecord;
  const hasFinalCount = date < today && record !== undefined;

  function openActivityTab(): void {
    navigation.popTo('Tabs', { screen: 'Activity' });
  }

  if (remedy?.isBlocking && !hasFinalCount) {
    const action = remedy.action ?? { label: 'See why', onPress: openActivityTab };
    return (
      <CardButton
        title="Steps"
        accessibilityLabel={`Steps: ${remedy.title}. ${action.label}`}
        onPress={action.onPress}
      >
        <Text variant="bodyStrong">{remedy.title}</Text>
        <View style={styles.link}>
          <Text variant="captionStrong" color="success" style={styles.linkText}>
            {action.label}
          </Text>
          <Icon name="chevron-forward" size={13} color="success" />
        </View>
      </CardButton>
    );
  }

  const title = (record?.source ?? status?.access) === 'live' ? LIVE_STEPS_TITLE : 'Steps';
  const emptyText = date > today ? 'nothing yet' : 'no count';
  return (
    <CardButton
      title={title}
      accessibilityLabel={`${title}: ${record ? formatNumber(record.steps) : emptyText}`}
      onPress={openActivityTab}
    >
      {record ? (
        <AnimatedFigure value={record.steps} />
      ) : (
        <Figure value="–" unit={week && emptyText} />
      )}
      {week && <StepSparkline week={week} />}
    </CardButton>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  card: { flexGrow: 1 },
  title: { marginBottom: 8 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: 'auto', paddingTop: 4 },
  linkText: { flexShrink: 1 },
});
