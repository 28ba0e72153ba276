import type { ReactNode } from 'react';
import type { LocalDate } from '../../domain/dates/localDate';
import { sumWaterMl } from '../../domain/water/waterLog';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { useWaterLogs } from '../../hooks/water';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { WaterLogList } from './WaterLogList';
import { WaterProgressCard } from './WaterProgressCard';

interface WaterDayProps {
  date: LocalDate;
  /** Shown at the end of the log's heading. */
  logDetail?: string;
}

/** The glasses and the log of one day. */
export function WaterDay({ date, logDetail }: WaterDayProps): ReactNode {
  const today = useToday();
  const { formatRelativeDate } = useFormatter();
  const logsQuery = useWaterLogs(date);
  return (
    <QueryView query={logsQuery} skeletonHeight={344}>
      {(logs) => (
        <>
          <WaterProgressCard date={date} totalMl={sumWaterMl(logs)} />
          <SectionHeader title={formatRelativeDate(date, today)} detail={logDetail} />
          <WaterLogList logs={logs} />
        </>
      )}
    </QueryView>
  );
}
