import { useState, type ReactNode } from 'react';
import { ActivityLevelQuestion } from '../../components/profile/ActivityLevelQuestion';
import { BirthYearQuestion } from '../../components/profile/BirthYearQuestion';
import { GoalWeightQuestion } from '../../components/profile/GoalWeightQuestion';
import { HeightQuestion } from '../../components/profile/HeightQuestion';
import { SexQuestion } from '../../components/profile/SexQuestion';
import { useProfile, useUpdateProfile } from '../../hooks/profile';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import type { ProfileChanges } from '../../usecases/profile/updateProfile';

const EDITORS_BY_ROUTE = {
  EditGoalWeight: { title: 'Goal weight', Question: GoalWeightQuestion },
  EditHeight: { title: 'Height', Question: HeightQuestion },
  EditBirthYear: { title: 'Birth year', Question: BirthYearQuestion },
  EditSex: { title: 'Sex', Question: SexQuestion },
  EditActivityLevel: { title: 'Activity level', Question: ActivityLevelQuestion },
};
export type ProfileEditorRoute = keyof typeof EDITORS_BY_ROUTE;

/** Edits one profile field with its onboarding question. */
export function EditProfileScreen(props: ScreenProps<ProfileEditorRoute>): ReactNode {
  const { route, navigation } = props;
  const { title, Question } = EDITORS_BY_ROUTE[route.name];
  const profile = useProfile();
  const { haptics } = useServices();
  const updateProfile = useUpdateProfile();
  const [isDirty, setIsDirty] = useState(false);
  const disableGuard = useDiscardGuard(isDirty);

  async function saveChanges(changes: ProfileChanges): Promise<void> {
    const result = await updateProfile(changes);
    if (!result.isSuccess) return;
    haptics.playEffect('success');
    disableGuard();
    navigation.goBack();
  }

  return (
    <Question
      headerTitle={title}
      submitLabel="Save"
      answers={profile}
      onSubmit={saveChanges}
      onDirtyChange={setIsDirty}
    />
  );
}
