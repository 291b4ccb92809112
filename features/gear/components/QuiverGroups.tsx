import type { ReactNode } from 'react';
import { Section } from '~/components/Screen';
import { SizeTile } from '~/components/SizeTile';
import { IconButton, PendingTag, Row, Rows } from '~/components/ui';
import { GEAR_NAMES, GEAR_TYPES, pieceName, type Gear } from '~/domain/gear';
import { plural } from '~/lib/format';
import { PencilIcon, TrashIcon } from '~/lib/icons';
import type { WithPending } from '~/lib/outbox/documentJobs';
import { useSummary } from '../api/useSummary';

interface QuiverGroupsProps {
  quiver: WithPending<Gear>[];
  onEdit(item: Gear): void;
  onDelete(item: Gear): void;
}

export function QuiverGroups({ quiver, onEdit, onDelete }: QuiverGroupsProps): ReactNode {
  const summary = useSummary().data;
  const groups = [
    ...GEAR_TYPES.map(type => ({
      title: `${GEAR_NAMES[type]}s`,
      items: quiver.filter(item => item.type === type && !item.retired),
    })),
    { title: 'Retired', items: quiver.filter(item => item.retired) },
  ];

  function usage({ id }: Gear): string | undefined {
    const sessions = summary?.sessionsByGear[id];
    return summary && (sessions ? plural(sessions, 'session') : 'No sessions yet');
  }

  return groups.map(
    ({ title, items }) =>
      items.length > 0 && (
        <Section key={title} title={title}>
          <Rows>
            {items.map(item => (
              <Row
                key={item.id}
                leading={<SizeTile piece={item} />}
                title={pieceName(item)}
                detail={usage(item)}
                controls={
                  <>
                    <IconButton
                      label={`Edit ${pieceName(item)}`}
                      icon={PencilIcon}
                      color='subtle'
                      onPress={() => onEdit(item)}
                    />
                    <IconButton
                      label={`Delete ${pieceName(item)}`}
                      icon={TrashIcon}
                      color='subtle'
                      onPress={() => onDelete(item)}
                    />
                  </>
                }
              >
                <PendingTag pending={item.pending} />
              </Row>
            ))}
          </Rows>
        </Section>
      ),
  );
}
