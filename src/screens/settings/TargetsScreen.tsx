import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { AutomaticTargets } from '../../components/settings/AutomaticTargets';
import { ManualTargets } from '../../components/settings/ManualTargets';
import { Button } from '../../components/ui/Button';
import { ChipGroup, type ChipOption } from '../../components/ui/ChipGroup';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { manualTargetsFormSchema } from '../../domain/nutrition/manualTargets';
import type { Nutrients } from '../../domain/nutrition/nutrients';
import { useDaySummary } from '../../hooks/daySummaries';
import { useProfile } from '../../hooks/profile';
import { useUpdateTargets } from '../../hooks/targets';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useStackNavigation } from '../../navigation/stack';

type TargetMode = 'automatic' | 'manual';

const TITLE = 'Daily targets';
const MODE_OPTIONS: readonly ChipOption<TargetMode>[] = [
  { value: 'automatic', label: 'Automatic' },
  { value: 'manual', label: 'Manual' },
];

function TargetsForm({ storedTargets }: { storedTargets: Nutrients }): ReactNode {
  const navigation = useStackNavigation();
  const { haptics } = useServices();
  const updateTargets = useUpdateTargets();
  const storedMode: TargetMode = useProfile().targetsManual ? 'manual' : 'automatic';
  const [mode, setMode] = useState<TargetMode>(storedMode);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(manualTargetsFormSchema),
    defaultValues: {
      kcal: String(storedTargets.kcal),
      proteinG: String(storedTargets.proteinG),
      carbG: String(storedTargets.carbG),
      fatG: String(storedTargets.fatG),
    },
  });
  const { isDirty } = useFormState({ control });
  const disableGuard = useDiscardGuard(mode !== storedMode || (mode === 'manual' && isDirty));

  async function saveTargets(manualTargets: Nutrients | null): Promise<void> {
    const result = await updateTargets(manualTargets);
    if (!result.isSuccess) return;
    haptics.playEffect('success');
    disableGuard();
    navigation.goBack();
  }

  function setTarget(name: keyof Nutrients, value: number): void {
    setValue(name, String(value), { shouldDirty: true, shouldValidate: true });
  }

  const submitForm = mode === 'manual' ? handleSubmit(saveTargets) : () => saveTargets(null);
  return (
    <Screen title={TITLE} footer={<Button label="Save" onPress={submitForm} />}>
      <ChipGroup
        accessibilityLabel="How targets are set"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      {mode === 'manual' ? (
        <ManualTargets control={control} onChangeTarget={setTarget} />
      ) : (
        <AutomaticTargets />
      )}
    </Screen>
  );
}

export function TargetsScreen(): ReactNode {
  const summaryQuery = useDaySummary(useToday());
  if (summaryQuery.isSuccess) return <TargetsForm storedTargets={summaryQuery.data.targets} />;
  return (
    <Screen title={TITLE}>
      <QueryView query={summaryQuery} skeletonHeight={240}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
