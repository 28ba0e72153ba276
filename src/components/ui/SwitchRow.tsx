import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useColors } from '../../theme/useTheme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.success }}
          thumbColor={colors.switchThumb}
          // React Native gives the iOS switch `alignSelf: 'flex-start'`.
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
