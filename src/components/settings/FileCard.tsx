import type { ReactNode } from 'react';
import { formatFileSize } from '../../domain/backup/fileSize';
import { useFormatter } from '../../hooks/useFormatter';
import { ListCard } from '../ui/ListCard';
import { SettingsRow } from './SettingsRow';

export function FileCard({ file }: { file: { name: string; sizeBytes: number } }): ReactNode {
  const sizeText = formatFileSize(file.sizeBytes, useFormatter());
  return (
    <ListCard>
      <SettingsRow icon="document-text-outline" title={file.name} subtitle={sizeText} />
    </ListCard>
  );
}
