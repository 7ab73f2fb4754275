import { deleteRecord, saveRecords } from '@/app/db/localWrites';
import type { Draft, EntityName, RecordsByEntity } from '@/app/domain/records';

import { useDatabaseMutation } from './useDatabaseMutation';

export function useSaveRecord<E extends EntityName>(entity: E) {
  return useDatabaseMutation((db, draft: Draft<RecordsByEntity[E]> & { id: string }) =>
    saveRecords(db, entity, [draft], new Date()),
  );
}

export function useDeleteRecord(entity: EntityName) {
  return useDatabaseMutation((db, recordId: string) =>
    deleteRecord(db, entity, recordId, new Date()),
  );
}
