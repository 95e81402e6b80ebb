import type { Database } from '../db/tables';
import { listSubjects, saveSubjects } from '../store/subjects';
import { differs } from './differs';
import type { FileSubject } from './fileSchema';
import type { Problems } from './problems';

/** Returns the ids of all the organisation's subjects. */
export async function importSubjects(db: Database, orgId: string, subjects: FileSubject[], problems: Problems) {
  const stored = new Map((await listSubjects(db, orgId)).map((subject) => [subject.id, subject]));
  const rows = subjects.map(({ id, type, name, reference }, index) => {
    const old = stored.get(id);
    return {
      orgId,
      id,
      type: problems.need(type ?? old?.type, `subjects[${index}].type`),
      name: problems.need(name ?? old?.name, `subjects[${index}].name`),
      reference: reference ?? old?.reference ?? '',
    };
  });
  const changed = rows.filter((row) => differs(stored.get(row.id), row));
  await saveSubjects(db, changed);
  return new Set([...stored.keys(), ...changed.map((subject) => subject.id)]);
}
