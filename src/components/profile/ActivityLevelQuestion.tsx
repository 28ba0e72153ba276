import type { ReactNode } from 'react';
import { View } from 'react-native';
import { profileSchema, type ActivityLevel } from '../../domain/profile/profile';
import { createThemedStyles } from '../../theme/useTheme';
import { Tile } from '../ui/Tile';
import { ChoiceQuestion } from './ChoiceQuestion';
import type { QuestionProps } from './QuestionLayout';

const LEVELS = profileSchema.shape.activityLevel.options;

export const ACTIVITY_LEVEL_TEXTS: Record<ActivityLevel, { label: string; description: string }> = {
  sedentary: { label: 'Sedentary', description: 'Mostly sitting' },
  light: { label: 'Lightly active', description: 'On your feet now and then' },
  moderate: { label: 'Moderately active', description: 'On your feet much of the day' },
  active: { label: 'Active', description: 'Physical work or other sport most days' },
  very: { label: 'Very active', description: 'Hard physical work every day' },
};

function LevelBars({ levelIndex }: { levelIndex: number }): ReactNode {
  const styles = useStyles();
  return (
    <Tile>
      <View style={styles.bars}>
        {LEVELS.map((level, index) => (
          <View
            key={level}
            style={[styles.bar, index <= levelIndex && styles.filled, { height: 6 + index * 3 }]}
          />
        ))}
      </View>
    </Tile>
  );
}

const OPTIONS = LEVELS.map((level, index) => ({
  value: level,
  ...ACTIVITY_LEVEL_TEXTS[level],
  leading: <LevelBars levelIndex={index} />,
}));

export function ActivityLevelQuestion(props: QuestionProps): ReactNode {
  const { answers, onSubmit, ...layoutProps } = props;
  return (
    <ChoiceQuestion
      {...layoutProps}
      question="How active is your usual week?"
      hint="Leave out the runs and walks you will record here. They are added on top."
      options={OPTIONS}
      initialValue={answers.activityLevel}
      onSubmitValue={(activityLevel) => onSubmit({ activityLevel })}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1.5, backgroundColor: colors.outline },
  filled: { backgroundColor: colors.primary },
}));
