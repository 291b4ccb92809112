import { formatInTimeZone } from 'date-fns-tz';
import type { Session } from '~/domain/session';
import { exportGpxContract } from '~/domain/track/contracts';
import type { Call } from '~/lib/call';
import { decodeGzipBase64 } from '~/lib/gzipBase64';
import type { FileService } from '~/services';

export async function shareGpx(
  call: Call,
  files: FileService,
  session: Session,
  timeZone: string,
): Promise<void> {
  const { gzipBase64 } = await call(exportGpxContract, { sessionId: session.id });
  const name = `rigcall-${formatInTimeZone(session.start, timeZone, 'yyyy-MM-dd-HHmm')}.gpx`;
  await files.share({ name, mimeType: 'application/gpx+xml', bytes: decodeGzipBase64(gzipBase64) });
}
