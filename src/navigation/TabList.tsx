import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { Icon, type IconName } from '../components/ui/Icon';
import { PressableScale } from '../components/ui/PressableScale';
import { Text } from '../components/ui/Text';
import { RADII, SHADOWS, SPRING_CONFIG } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import type { TabParams } from './routeParams';

const TABS: readonly { name: keyof TabParams; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'Today', icon: 'home-outline', selectedIcon: 'home' },
  { name: 'Diary', icon: 'restaurant-outline', selectedIcon: 'restaurant' },
  { name: 'Water', icon: 'water-outline', selectedIcon: 'water' },
  { name: 'Activity', icon: 'walk-outline', selectedIcon: 'walk' },
  { name: 'Progress', icon: 'stats-chart-outline', selectedIcon: 'stats-chart' },
];

interface TabListProps {
  selectedIndex: number;
  onSelect: (name: keyof TabParams) => void;
}

export function TabList({ selectedIndex, onSelect }: TabListProps): ReactNode {
  const styles = useStyles();
  const [tabWidth, setTabWidth] = useState(0);
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(selectedIndex * tabWidth, SPRING_CONFIG) }],
  }));
  return (
    <View style={styles.pill}>
      <View
        role="tablist"
        onLayout={(event) => setTabWidth(event.nativeEvent.layout.width / TABS.length)}
        style={styles.tabs}
      >
        <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
        {TABS.map((tab, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'onSurface' : 'onSurfaceVariant';
          return (
            <PressableScale
              key={tab.name}
              role="tab"
              aria-label={tab.name}
              aria-selected={isSelected}
              onPress={() => onSelect(tab.name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={21} color={color} />
              <Text variant="tabLabel" color={color}>
                {tab.name}
              </Text>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flex: 1,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  tabs: { flexDirection: 'row', height: 54 },
  indicator: {
    position: 'absolute',
    height: '100%',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
}));
