import { useState, type ReactNode } from 'react';
import { Button, Failure, Row, Rows, Sheet } from '~/components/ui';
import {
  moderateContentContract,
  reportContentContract,
  type ReportSubject,
} from '~/domain/moderation';
import { MAX_BLOCKED_RIDERS, type Author } from '~/domain/profile';
import { Refusal } from '~/domain/refusal';
import { editProfile, useProfile } from '~/features/account';
import { useAction } from '~/hooks/useAction';
import { useRider } from '~/hooks/useRider';
import { showToast } from '~/hooks/useToast';
import { BanIcon, FlagIcon, ShieldIcon } from '~/lib/icons';
import { REASON_LABELS, REASONS_BY_KIND, REMOVE_LABELS } from '../model/labels';

function ContentMenu({
  subject: { target, author },
  onClose,
}: {
  subject: ReportSubject;
  onClose(): void;
}): ReactNode {
  const { call, outbox } = useRider();
  const { isModerator, blockedUserIds } = useProfile();
  const removeLabel = REMOVE_LABELS[target.kind];
  const action = useAction(
    async (request: () => Promise<unknown>, confirmation: string) => {
      await request();
      showToast(confirmation);
      onClose();
    },
    { inline: true },
  );

  async function blockAuthor({ id, displayName }: Author): Promise<void> {
    if (blockedUserIds.length >= MAX_BLOCKED_RIDERS)
      throw new Refusal(`You can block ${MAX_BLOCKED_RIDERS} riders.`);
    await outbox.add(editProfile, {
      what: `Block ${displayName}`,
      toggle: { list: 'blockedUserIds', id, on: true },
    });
  }

  return (
    <Sheet
      title={`Report this ${target.kind}`}
      subtitle='Only moderators see your report.'
      onClose={onClose}
    >
      <Failure text={action.failure} />
      <Rows>
        {REASONS_BY_KIND[target.kind].map(reason => (
          <Row
            key={reason}
            icon={FlagIcon}
            title={REASON_LABELS[reason]}
            onPress={() =>
              action.run(
                () => call(reportContentContract, { target, reason }),
                'Reported. Thank you.',
              )
            }
          />
        ))}
      </Rows>
      {author && (
        <Button
          label={`Block ${author.displayName}`}
          icon={BanIcon}
          variant='outline'
          onPress={() =>
            action.run(() => blockAuthor(author), 'Blocked. You can undo this in Settings.')
          }
        />
      )}
      {isModerator && !!removeLabel && (
        <Button
          label={removeLabel}
          icon={ShieldIcon}
          variant='outline'
          onPress={() =>
            action.run(
              () => call(moderateContentContract, { target, action: 'remove' }),
              'Done. It is listed under Moderation.',
            )
          }
        />
      )}
      <Button label='Not now' variant='quiet' size='small' busy={action.busy} onPress={onClose} />
    </Sheet>
  );
}

/** Returns a function that opens the report and block menu, and the element that the caller must render. */
export function useContentMenu(): [openMenu: (subject: ReportSubject) => void, menu: ReactNode] {
  const [subject, setSubject] = useState<ReportSubject | null>(null);
  return [
    setSubject,
    subject && <ContentMenu subject={subject} onClose={() => setSubject(null)} />,
  ];
}
