import type { ReactNode } from 'react';
import type { FoodResult } from '../../domain/search/foodResult';
import { formatResultAmount, formatShortDescription } from '../../domain/search/resultText';
import { useFormatter } from '../../hooks/useFormatter';
import { ResultRow, type ResultRowProps } from './ResultRow';

interface FoodResultRowProps extends Pick<
  ResultRowProps,
  'addedCount' | 'onPress' | 'accessory' | 'testID'
> {
  result: FoodResult;
  hasDescription?: boolean;
}

export function FoodResultRow(props: FoodResultRowProps): ReactNode {
  const { result, hasDescription = true, ...rowProps } = props;
  const formatter = useFormatter();
  return (
    <ResultRow
      emoji={result.food.emoji}
      name={result.food.name}
      description={hasDescription ? formatShortDescription(result.food) : undefined}
      detail={formatResultAmount(result, formatter)}
      isIncomplete={result.serving === null}
      {...rowProps}
    />
  );
}
