import { useState, type ReactNode } from 'react';
import { useAction } from '~/hooks/useAction';
import { Button, Failure, Sheet } from './ui';

interface Question {
  title: string;
  text: string;
  yes: string;
  no?: string;
  /** Red is for deleting only. */
  harmless?: boolean;
  onYes(): unknown;
}

function QuestionSheet({
  title,
  text,
  yes,
  no = 'Cancel',
  harmless,
  onYes,
  onClose,
}: Question & { onClose(): void }): ReactNode {
  const agree = useAction(
    async () => {
      await onYes();
      onClose();
    },
    { inline: true },
  );
  return (
    <Sheet title={title} subtitle={text} onClose={onClose}>
      <Failure text={agree.failure} />
      <Button
        label={yes}
        variant={harmless ? 'primary' : 'danger'}
        busy={agree.busy}
        onPress={agree.run}
      />
      <Button label={no} variant='outline' onPress={onClose} />
    </Sheet>
  );
}

/** Asks before doing. The caller draws the sheet, since iOS shows a modal only from the top screen. */
export function useQuestion(): [ask: (question: Question) => void, sheet: ReactNode] {
  const [question, setQuestion] = useState<Question | null>(null);
  return [
    setQuestion,
    question && <QuestionSheet {...question} onClose={() => setQuestion(null)} />,
  ];
}
