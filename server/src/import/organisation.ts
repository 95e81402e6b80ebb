import { flag, type Database } from '../db/tables';
import { OperatorError } from '../errors';
import { sha256 } from '../hash';
import { addOrganisation, beginListChange, updateOrganisation } from '../store/organisations';
import type { ImportFile } from './fileSchema';

const DEFAULT_STYLE = { primaryColor: '#00529B', headerText: '', footerText: '', showScores: 1 } as const;

/** Returns whether the organisation is new. */
export async function importOrganisationRow(
  db: Database,
  id: string,
  { code, name, pdfStyle }: ImportFile['organisation'],
  logo: Buffer | undefined,
): Promise<boolean> {
  const isNew = !(await beginListChange(db, id));
  if (isNew) {
    if (!name) {
      throw new OperatorError(`There is no organisation ${code}. To create it, import a file with organisation.name.`);
    }
    await addOrganisation(db, { id, name, ...DEFAULT_STYLE, logo: null, logoHash: null });
  }
  await updateOrganisation(db, id, {
    name: name ?? undefined,
    primaryColor: pdfStyle?.primaryColor ?? undefined,
    headerText: pdfStyle?.headerText ?? undefined,
    footerText: pdfStyle?.footerText ?? undefined,
    showScores: typeof pdfStyle?.showScores === 'boolean' ? flag(pdfStyle.showScores) : undefined,
    logo,
    logoHash: logo && sha256(logo),
  });
  return isNew;
}
