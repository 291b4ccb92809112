import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { reportSchema, type Report } from '~/domain/moderation';
import { usePaged, type Paged } from '~/hooks/usePaged';
import { listSource } from '~/lib/live/source';

const PAGE_SIZE = 30;

export type ReportFilter = 'open' | 'removed';

/** Newest first. */
export function useReports(status: ReportFilter): Paged<Report> {
  return usePaged(PAGE_SIZE, count =>
    listSource(`reports/${status}/${count}`, reportSchema, db =>
      query(
        collection(db, 'reports'),
        where('status', '==', status),
        orderBy('createdAt', 'desc'),
        limit(count),
      ),
    ),
  );
}
