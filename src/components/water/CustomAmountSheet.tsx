import type { ReactNode } from 'react';
import { createWaterAmountFieldSchema } from '../../domain/water/waterFields';
import { useDisplayUnits } from '../../hooks/profile';
import { VolumeSheet, type VolumeSheetProps } from './VolumeSheet';

const AMOUNT_PRESETS = { metric: [150, 330, 500, 750], imperial: [6, 12, 16, 24] };

export function CustomAmountSheet(
  props: Pick<VolumeSheetProps, 'onSubmit' | 'onClose'>,
): ReactNode {
  const { volume } = useDisplayUnits();
  return (
    <VolumeSheet
      title="How much did you drink?"
      fieldLabel="Amount"
      submitLabel="Add water"
      fieldSchema={createWaterAmountFieldSchema(volume)}
      presets={AMOUNT_PRESETS}
      {...props}
    />
  );
}
