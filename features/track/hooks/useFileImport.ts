import { useRef, useState } from 'react';
import { Refusal } from '~/domain/refusal';
import {
  FILE_TOO_LARGE_MESSAGE,
  importFileContract,
  MAX_FILE_BYTES,
  MAX_UPLOAD_LENGTH,
  UNKNOWN_FORMAT_MESSAGE,
  type ImportResult,
} from '~/domain/track/contracts';
import { useAction, type Action } from '~/hooks/useAction';
import { useRider } from '~/hooks/useRider';
import type { Call } from '~/lib/call';
import { explain, isExpected } from '~/lib/errors';
import { encodeGzipBase64 } from '~/lib/gzipBase64';
import { useServices, type PickedFile } from '~/services';

const MAX_FILE_COUNT = 200;

export interface FileImport {
  file: PickedFile;
  status: 'waiting' | 'importing' | 'failed' | ImportResult['outcome'];
  sessionId?: string;
  errorMessage?: string;
}

export interface FileImporter {
  imports: FileImport[];
  pickFiles: Action<[]>;
  /** Imports `file` again although its session was deleted. */
  restoreFile(file: PickedFile): void;
  /** Clears `imports`, and skips the files that have not started. */
  reset(): void;
}

async function uploadFile(
  call: Call,
  file: PickedFile,
  restoreDeleted: boolean,
): Promise<ImportResult> {
  if (file.size > MAX_FILE_BYTES) throw new Refusal(FILE_TOO_LARGE_MESSAGE);
  const gzipBase64 = await encodeGzipBase64(await file.readBytes());
  if (gzipBase64.length > MAX_UPLOAD_LENGTH) throw new Refusal(UNKNOWN_FORMAT_MESSAGE);
  return call(importFileContract, { gzipBase64, restoreDeleted });
}

export function useFileImport(): FileImporter {
  const { call } = useRider();
  const { files, crashLog } = useServices();
  const [imports, setImports] = useState<FileImport[]>([]);
  const isCancelled = useRef(false);

  async function importFile(file: PickedFile, restoreDeleted: boolean): Promise<void> {
    const updateImport = (fields: Omit<FileImport, 'file'>): void =>
      setImports(list => list.map(item => (item.file === file ? { file, ...fields } : item)));
    updateImport({ status: 'importing' });
    try {
      const { outcome, sessionId } = await uploadFile(call, file, restoreDeleted);
      updateImport({ status: outcome, sessionId });
    } catch (error) {
      if (!isExpected(error)) crashLog.record(error);
      updateImport({ status: 'failed', errorMessage: explain(error) });
    }
  }

  const pickFiles = useAction(async () => {
    const pickedFiles = await files.pick();
    if (pickedFiles.length > MAX_FILE_COUNT)
      throw new Refusal(`Pick up to ${MAX_FILE_COUNT} files at a time.`);
    isCancelled.current = false;
    setImports(pickedFiles.map(file => ({ file, status: 'waiting' })));
    for (const file of pickedFiles) {
      if (!isCancelled.current) await importFile(file, false);
    }
  });

  return {
    imports,
    pickFiles,
    restoreFile: file => void importFile(file, true),
    reset() {
      isCancelled.current = true;
      setImports([]);
    },
  };
}
