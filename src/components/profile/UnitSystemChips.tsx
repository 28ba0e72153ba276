import type { ReactNode } from 'react';
import type { UnitSystem } from '../../domain/units/units';
import { ChipGroup, type ChipOption } from '../ui/ChipGroup';

const OPTIONS: readonly ChipOption<UnitSystem>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

interface UnitSystemChipsProps {
  value: UnitSystem;
  onChange: (value: UnitSystem) => void;
}

export function UnitSystemChips(props: UnitSystemChipsProps): ReactNode {
  return <ChipGroup accessibilityLabel="Units" options={OPTIONS} {...props} />;
}
