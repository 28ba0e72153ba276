import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityWeekSection } from '../../components/activity/ActivityWeekSection';
import { StartButtons } from '../../components/activity/StartButtons';
import { WeeklyStepsCard } from '../../components/steps/WeeklyStepsCard';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { TabScreen, useTabContentPadding } from '../../components/ui/TabScreen';
import { useActivityWeeks } from '../../hooks/activities';
import { SPACING } from '../../theme/metrics';

export function ActivityScreen(): ReactNode {
  const weeksQuery = useActivityWeeks();
  const contentPadding = useTabContentPadding();

  const header = (
    <View style={styles.header}>
      <StartButtons />
      <WeeklyStepsCard />
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      <QueryView query={weeksQuery} skeletonHeight={200}>
        {(weeks) =>
          weeks.length === 0 && (
            <Card>
              <EmptyState
                icon="map-outline"
                title="No runs or walks yet"
                message="Start one above to see your route and pace, and to add its calories to your day."
              />
            </Card>
          )
        }
      </QueryView>
    </View>
  );

  return (
    <TabScreen title="Activity" isScrollable={false}>
      <FlashList
        data={weeksQuery.data}
        keyExtractor={(week) => week.weekStart}
        renderItem={({ item }) => <ActivityWeekSection week={item} />}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        onEndReached={() => void weeksQuery.fetchNextPage({ cancelRefetch: false })}
        // A new week must appear below the header, instead of scrolling the header away.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={contentPadding}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.cardGap },
  footer: { paddingTop: SPACING.cardGap },
});
