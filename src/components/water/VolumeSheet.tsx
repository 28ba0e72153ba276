import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { parseDecimal, type NumberFieldSchema } from '../../domain/numbers/numberField';
import { convertToMetric, type UnitSystem } from '../../domain/units/units';
import { useDisplayUnits, useProfile } from '../../hooks/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { useVolumeFormatter } from '../../hooks/useVolumeFormatter';
import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';
import type { Write } from '../../hooks/useWrite';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { NumberField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export interface VolumeSheetProps {
  title: string;
  fieldLabel: string;
  submitLabel: string;
  hint?: string;
  /** Yields ml. */
  fieldSchema: NumberFieldSchema;
  initialMl?: number;
  /** Whole numbers in each system's own volume unit. */
  presets: Record<UnitSystem, readonly number[]>;
  /** Receives ml. The sheet closes when it succeeds. */
  onSubmit: Write<number, unknown>;
  onClose: () => void;
}

/** Asks for one volume, typed or chosen from `presets`. */
export function VolumeSheet(props: VolumeSheetProps): ReactNode {
  const { title, fieldLabel, submitLabel, hint, fieldSchema, presets, onSubmit, onClose } = props;
  const { unit } = useProfile();
  const { volume } = useDisplayUnits();
  const { formatUnitField } = useFormatter();
  const formatVolume = useVolumeFormatter();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(z.object({ amount: fieldSchema })),
    defaultValues: { amount: formatUnitField(props.initialMl, volume) },
  });
  const { isDirty } = formState;
  const amountText = useWatch({ control, name: 'amount' });
  const submitForm = useExclusiveHandler(
    handleSubmit(async ({ amount }) => {
      const result = await onSubmit(amount);
      if (result.isSuccess) onClose();
    }),
  );

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={submitForm} />}
    >
      <NumberField
        control={control}
        name="amount"
        label={fieldLabel}
        unit={volume.symbol}
        size="large"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <ChipGroup
        accessibilityLabel="Common amounts"
        fill="surfaceVariant"
        options={presets[unit].map((value) => ({
          value,
          label: formatVolume(convertToMetric(value, volume)),
        }))}
        value={parseDecimal(amountText)}
        onChange={(value) => setValue('amount', String(value), { shouldValidate: true })}
      />
      {hint ? (
        <Text variant="caption" color="onSurfaceVariant">
          {hint}
        </Text>
      ) : null}
    </Sheet>
  );
}
