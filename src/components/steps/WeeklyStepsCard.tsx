import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePolledStepStatus, useStepWeek } from '../../hooks/steps';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme/metrics';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/QueryView';
import { StepRemedyNotice } from './StepRemedyNotice';
import { StepWeekSummary } from './StepWeekSummary';
import { useStepRemedy } from './useStepRemedy';

export function WeeklyStepsCard(): ReactNode {
  const weekQuery = useStepWeek(useToday());
  const { data: status, isError, refetch: refetchStatus } = usePolledStepStatus();
  const remedy = useStepRemedy();
  return (
    <QueryView query={weekQuery} skeletonHeight={262}>
      {(week) => (
        <Card variant="main" style={styles.card}>
          {!remedy?.isBlocking && (
            <StepWeekSummary
              week={week}
              isLive={(week.endRecord?.source ?? status?.access) === 'live'}
            />
          )}
          {remedy && <StepRemedyNotice remedy={remedy} />}
          {(isError || status?.hasReadFailure) && (
            <Banner
              tone="warning"
              icon="refresh"
              title="Your steps didn’t update"
              message="Tap to try again."
              onPress={() => refetchStatus()}
            />
          )}
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.card },
});
