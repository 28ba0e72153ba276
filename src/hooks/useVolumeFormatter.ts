import { convertFromMetric } from '../domain/units/units';
import { useDisplayUnits } from './profile';
import { useFormatter } from './useFormatter';

/** Returns the function that formats ml in the user's unit, without trailing zeros: `8 fl oz`. */
export function useVolumeFormatter(): (ml: number) => string {
  const { volume } = useDisplayUnits();
  const { formatTrimmedNumber } = useFormatter();
  return (ml) =>
    `${formatTrimmedNumber(convertFromMetric(ml, volume), volume.decimalCount)} ${volume.symbol}`;
}
