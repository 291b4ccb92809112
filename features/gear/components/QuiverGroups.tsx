import max from 'lodash/max';
import type { ReactNode } from 'react';
import { Section } from '~/components/Screen';
import { SizeTile } from '~/components/SizeTile';
import { IconButton, PendingTag, Row, Rows } from '~/components/ui';
import { GEAR_NAMES, GEAR_TYPES, pieceName, type Gear } from '~/domain/gear';
import { formatSpeed } from '~/domain/units';
import { useUnit } from '~/hooks/useUnit';
import { dotted, plural } from '~/lib/format';
import { PencilIcon, TrashIcon } from '~/lib/icons';
import type { WithPending } from '~/lib/outbox/documentJobs';
import { useSummary } from '../api/useSummary';

interface QuiverGroupsProps {
  quiver: WithPending<Gear>[];
  onEdit(item: Gear): void;
  onDelete(item: Gear): void;
}

export function QuiverGroups({ quiver, onEdit, onDelete }: QuiverGroupsProps): ReactNode {
  const unit = useUnit();
  const summary = useSummary().data;
  const groups = [
    ...GEAR_TYPES.map(type => ({
      title: `${GEAR_NAMES[type]}s`,
      items: quiver.filter(item => item.type === type && !item.retired),
    })),
    { title: 'Retired', items: quiver.filter(item => item.retired) },
  ];

  function describeUsage({ id }: Gear): string | undefined {
    if (!summary) return undefined;
    const sessionCount = summary.sessionsByGear[id];
    const topSpeedKn = max(
      summary.combinations
        .filter(({ gearIds }) => gearIds.includes(id))
        .map(combination => combination.topSpeedKn),
    );
    return sessionCount
      ? dotted(
          plural(sessionCount, 'session'),
          !!topSpeedKn && `best ${formatSpeed(topSpeedKn, unit, 1)}`,
        )
      : 'No sessions yet';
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
                detail={describeUsage(item)}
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
