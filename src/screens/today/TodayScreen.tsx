import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WeekStrip } from '../../components/diary/WeekStrip';
import { TodayWeightCard } from '../../components/progress/TodayWeightCard';
import { TodayStepsCard } from '../../components/steps/TodayStepsCard';
import { IconButton } from '../../components/ui/IconButton';
import { TabScreen } from '../../components/ui/TabScreen';
import { TodayWaterCard } from '../../components/water/TodayWaterCard';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import { useStackNavigation } from '../../navigation/stack';
import { SPACING } from '../../theme/metrics';

export function TodayScreen(): ReactNode {
  const navigation = useStackNavigation();
  const [date] = useSelectedDate();
  return (
    <TabScreen
      title="Oatmile"
      actions={
        <IconButton
          icon="settings-outline"
          accessibilityLabel="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <WeekStrip />
      <TodayWaterCard date={date} />
      <View style={styles.cardRow}>
        <TodayStepsCard date={date} />
        <TodayWeightCard />
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  cardRow: { flexDirection: 'row', gap: SPACING.cardGap },
});
