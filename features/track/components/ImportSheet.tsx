import noop from 'lodash/noop';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SpanBar } from '~/components/SpanBar';
import { Button, Row, Rows, Sheet, Text } from '~/components/ui';
import { CheckIcon, CircleAlertIcon, ClockIcon, FileUpIcon, TrashIcon } from '~/lib/icons';
import type { FileImport, FileImporter } from '../hooks/useFileImport';

const STATUS_ROWS: Record<FileImport['status'], { icon: LucideIcon; text: string }> = {
  waiting: { icon: ClockIcon, text: 'Waiting' },
  importing: { icon: FileUpIcon, text: 'Importing…' },
  created: { icon: CheckIcon, text: 'Imported' },
  attached: { icon: CheckIcon, text: 'Track added to the session you logged' },
  duplicate: { icon: CheckIcon, text: 'You already have this session' },
  deleted: { icon: TrashIcon, text: 'You deleted this session earlier' },
  failed: { icon: CircleAlertIcon, text: '' },
};

interface ImportSheetProps {
  importer: FileImporter;
  onOpenSession(sessionId: string): void;
}

export function ImportSheet({
  importer: { imports, restoreFile, reset },
  onOpenSession,
}: ImportSheetProps): ReactNode {
  if (!imports.length) return null;
  const finishedCount = imports.filter(
    ({ status }) => status !== 'waiting' && status !== 'importing',
  ).length;
  const isFinished = finishedCount === imports.length;

  function openSession(sessionId: string): void {
    reset();
    onOpenSession(sessionId);
  }

  return (
    <Sheet
      title='Import files'
      subtitle={`${finishedCount} of ${imports.length} done`}
      onClose={isFinished ? reset : noop}
    >
      <View className='flex-row'>
        <SpanBar scale={{ min: 0, max: imports.length }} span={{ min: 0, max: finishedCount }}>
          <View className='flex-1 bg-primary' />
        </SpanBar>
      </View>
      <Rows>
        {imports.map(({ file, status, sessionId, errorMessage }, index) => (
          <Row
            key={index}
            icon={STATUS_ROWS[status].icon}
            title={file.name}
            detail={STATUS_ROWS[status].text}
            onPress={
              isFinished && sessionId && status !== 'deleted'
                ? () => openSession(sessionId)
                : undefined
            }
          >
            {!!errorMessage && (
              <Text variant='caption' className='text-error'>
                {errorMessage}
              </Text>
            )}
            {status === 'deleted' && (
              <Button
                label='Import it again'
                variant='link'
                size='small'
                className='-mb-2 self-start px-0'
                onPress={() => restoreFile(file)}
              />
            )}
          </Row>
        ))}
      </Rows>
      <Button
        label={isFinished ? 'Done' : 'Stop'}
        variant={isFinished ? 'primary' : 'outline'}
        onPress={reset}
      />
    </Sheet>
  );
}
