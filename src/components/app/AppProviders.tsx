import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { createDateFormatter } from '../../domain/locale/dateFormatter';
import { createNumberFormatter } from '../../domain/locale/numberFormatter';
import { createQueryClient } from '../../hooks/queryClient';
import { FormatterContext } from '../../hooks/useFormatter';
import { ServicesContext } from '../../hooks/useServices';
import { TodayContext, useObservedDate } from '../../hooks/useToday';
import type { Services } from '../../services/services';

export function AppProviders(props: { services: Services; children: ReactNode }): ReactNode {
  const { services, children } = props;
  const today = useObservedDate(services);
  const [queryClient] = useState(createQueryClient);
  const [formatter] = useState(() => ({
    ...createNumberFormatter(services.locale),
    ...createDateFormatter(services.locale),
  }));
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <FormatterContext value={formatter}>
          <TodayContext value={today}>{children}</TodayContext>
        </FormatterContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
