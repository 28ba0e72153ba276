import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MealSlot } from '../../domain/diary/diaryEntry';
import { useStackNavigation } from '../../navigation/stack';
import { RADII, SHADOWS } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

/** The longest word still fits a quarter of the narrowest screen. */
const MAX_LABEL_SCALE = 1.6;

interface SearchActionsProps {
  slot: MealSlot;
  onCreateFood: () => void;
}

export function SearchActions({ slot, onCreateFood }: SearchActionsProps): ReactNode {
  const styles = useStyles();
  const { navigate } = useStackNavigation();
  const actions: { icon: IconName; label: string; onPress: () => void }[] = [
    { icon: 'time-outline', label: 'Recent', onPress: () => navigate('RecentFoods', { slot }) },
    { icon: 'bookmark-outline', label: 'Meals', onPress: () => navigate('SavedMeals', { slot }) },
    { icon: 'flash-outline', label: 'Quick add', onPress: () => navigate('QuickAdd', { slot }) },
    { icon: 'create-outline', label: 'Create food', onPress: onCreateFood },
  ];
  return (
    <View style={styles.actions}>
      {actions.map(({ icon, label, onPress }) => (
        <PressableScale key={label} aria-label={label} onPress={onPress} style={styles.action}>
          <Icon name={icon} />
          <Text variant="tabLabel" maxFontSizeMultiplier={MAX_LABEL_SCALE} align="center">
            {label}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: { flexDirection: 'row', gap: 6 },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingVertical: 9,
    borderRadius: RADII.tile,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
