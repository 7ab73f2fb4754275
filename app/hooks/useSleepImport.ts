import { useRef, useState } from 'react';

import { useServices } from '@/app/context/ServicesContext';
import { sleepEntries } from '@/app/db/schema/records';
import { addMissingNights, listLoggedNights } from '@/app/db/sleepTransferRepository';
import type {
  ImportAnswers,
  ImportedNight,
  ImportError,
  ImportQuestion,
} from '@/app/domain/sleepCsv/types';
import {
  MAX_IMPORT_MEGABYTES,
  type ParsedSleepCsv,
  parseSleepCsv,
  parseSleepCsvInChunks,
  type SleepCsvResult,
} from '@/app/domain/sleepImport';
import type { PickedFile } from '@/app/services/documents';

import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

const MAX_BYTE_COUNT = MAX_IMPORT_MEGABYTES * 1024 * 1024;
/** A text up to this length is parsed without pauses to render progress. */
const MAX_UNCHUNKED_LENGTH = 20_000;

export type FileError = ImportError | { code: 'tooLarge' | 'notUtf8' | 'unreadable' };

interface ImportSource {
  fileName: string;
  text: string;
  answers: ImportAnswers;
}

type ImportState =
  | { step: 'intro' }
  | { step: 'reading' | 'saving'; fraction: number }
  | { step: 'failed'; error: FileError }
  | { step: 'question'; question: ImportQuestion; source: ImportSource }
  | { step: 'preview'; result: ParsedSleepCsv; fileName: string }
  | { step: 'done'; addedCount: number };

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function readText(file: PickedFile): Promise<string | FileError> {
  if (file.byteCount > MAX_BYTE_COUNT) return { code: 'tooLarge' };
  const bytes = await file.readBytes();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return { code: 'notUtf8' };
  }
}

async function parseWithProgress(
  { text, answers }: ImportSource,
  onProgress: (fraction: number) => void,
): Promise<SleepCsvResult> {
  if (text.length <= MAX_UNCHUNKED_LENGTH) return parseSleepCsv(text, answers);
  const task = parseSleepCsvInChunks(text, answers);
  let step: ReturnType<typeof task.next> = { done: false, value: 0 };
  while (!step.done) {
    onProgress(step.value);
    await yieldToEventLoop();
    step = task.next();
  }
  return step.value;
}

export function useLoggedNights(childId: string) {
  return useDatabaseQuery({
    key: ['loggedNights', childId],
    tables: [sleepEntries],
    read: (db) => listLoggedNights(db, childId),
  });
}

/** The steps of an import into the diary of `childId`. Nothing is written before `saveNights`. */
export function useSleepImport(childId: string) {
  const { documents } = useServices();
  const [state, setState] = useState<ImportState>({ step: 'intro' });
  const isBusy = useRef(false);
  const addNights = useDatabaseMutation((db, nights: ImportedNight[]) => {
    const onProgress = (fraction: number) => setState({ step: 'saving', fraction });
    return addMissingNights(db, { childId, nights, onProgress }, new Date());
  });

  /** Ignores a double tap. Shows the state that `getNextState` resolves to. */
  const runTransition = async (getNextState: () => Promise<ImportState>) => {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      setState(await getNextState());
    } catch {
      setState({ step: 'failed', error: { code: 'unreadable' } });
    } finally {
      isBusy.current = false;
    }
  };

  const parseSource = async (source: ImportSource): Promise<ImportState> => {
    const result = await parseWithProgress(source, (fraction) =>
      setState({ step: 'reading', fraction }),
    );
    if (result.status === 'failed') return { step: 'failed', error: result.error };
    if (result.status === 'parsed') return { step: 'preview', result, fileName: source.fileName };
    return { step: 'question', question: result.question, source };
  };

  const chooseFile = () =>
    runTransition(async () => {
      const file = await documents.pickCsvFile();
      if (!file) return state;
      setState({ step: 'reading', fraction: 0 });
      const text = await readText(file);
      if (typeof text !== 'string') return { step: 'failed', error: text };
      return parseSource({ fileName: file.name, text, answers: {} });
    });

  const answerQuestion = (source: ImportSource, answer: ImportAnswers) =>
    runTransition(() => parseSource({ ...source, answers: { ...source.answers, ...answer } }));

  const saveNights = (nights: ImportedNight[]) =>
    runTransition(() => {
      setState({ step: 'saving', fraction: 0 });
      // After a failure the mutation shows a toast, and the preview returns for another try.
      return addNights.mutateAsync(nights).then(
        (addedCount) => ({ step: 'done', addedCount }),
        () => state,
      );
    });

  return { state, chooseFile, answerQuestion, saveNights };
}
