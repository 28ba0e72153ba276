import { useEffect, useState, type ReactNode } from 'react';
import { Banner } from '../ui/Banner';

/** Only the catalog import keeps the first results away for this long. */
export const IMPORT_NOTICE_DELAY_MS = 1000;

/** Mount it while the first results are loading. */
export function CatalogImportNotice(): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), IMPORT_NOTICE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    isVisible && (
      <Banner
        icon="hourglass-outline"
        title="Getting the food list ready"
        message="This happens only once. You can start typing."
      />
    )
  );
}
