import { type ReactNode, useEffect, useState } from 'react';
import { useLocale } from '../../context/locale';
import type { PickedFile } from '../../modules/device/files';
import { type ReadFile, readPickedFile } from '../../modules/pit/import/readPickedFile';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { Caption, Column, ProgressBar, Text } from '../ui';

const PROGRESS_STEPS = 20;

interface Props {
  files: readonly PickedFile[];
  onRead: (file: ReadFile, isLast: boolean) => void;
}

/** Reads the files one by one, and shows how far it is. Unmounting it cancels. */
export function ReadingFiles({ files, onRead }: Props): ReactNode {
  const { t } = useLocale();
  const [index, setIndex] = useState(0);
  const [progress, setProgress] = useState(0);
  const handOver = useLatestCallback(onRead);

  useEffect(() => {
    const reading = new AbortController();
    async function readAll(): Promise<void> {
      for (const [each, file] of files.entries()) {
        setIndex(each);
        const onProgress = (share: number): void =>
          setProgress(
            Math.round(((each + share) / files.length) * PROGRESS_STEPS) / PROGRESS_STEPS,
          );
        const read = await readPickedFile(file, { signal: reading.signal, onProgress });
        if (!read) return;
        handOver(read, each === files.length - 1);
      }
    }
    void readAll();
    return () => reading.abort();
  }, [files, handOver]);

  const label = t('logger.reading', { name: files[index]?.name ?? '' });
  return (
    <Column gap="sm">
      <Text numberOfLines={1}>{label}</Text>
      <ProgressBar label={label} progress={progress} />
      {files.length > 1 && (
        <Caption>{t('logger.fileOf', { number: index + 1, total: files.length })}</Caption>
      )}
    </Column>
  );
}
