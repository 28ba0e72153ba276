import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from './Banner';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  /** The height of the loaded content, so that the layout does not shift. */
  skeletonHeight: number;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or loaded state of `query`. */
export function QueryView<Data>(props: QueryViewProps<Data>): ReactNode {
  const { query, skeletonHeight, children } = props;
  if (query.isPending) return <Skeleton height={skeletonHeight} />;
  if (query.isError) {
    return (
      <Banner
        tone="error"
        icon="refresh"
        title="This didn’t load"
        message="Tap to try again."
        onPress={() => query.refetch()}
      />
    );
  }
  return children(query.data);
}
