import { inBatches, incoming } from '../db/bulk';
import type { Database, SubjectRow } from '../db/tables';

const subjectsOf = (db: Database, orgId: string) => db.selectFrom('subjects').selectAll().where('orgId', '=', orgId);

export function listSubjects(db: Database, orgId: string): Promise<SubjectRow[]> {
  return subjectsOf(db, orgId).orderBy('id').execute();
}

export function findSubject(db: Database, orgId: string, id: string): Promise<SubjectRow | undefined> {
  return subjectsOf(db, orgId).where('id', '=', id).executeTakeFirst();
}

export function saveSubjects(db: Database, subjects: SubjectRow[]): Promise<void> {
  return inBatches(subjects, (batch) =>
    db
      .insertInto('subjects')
      .values(batch)
      .onConflict((conflict) => conflict.columns(['orgId', 'id']).doUpdateSet(incoming('type', 'name', 'reference')))
      .execute(),
  );
}
