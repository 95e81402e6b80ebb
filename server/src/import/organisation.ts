import path from 'node:path';

import sharp from 'sharp';

import { flag, type Database } from '../db/tables';
import { messageOf, OperatorError } from '../errors';
import { sha256 } from '../hash';
import { addOrganisation, beginListChange, updateOrganisation } from '../store/organisations';
import type { ImportFile } from './fileSchema';
import type { Problems } from './problems';

const LOGO_LONG_EDGE = 600;
const DEFAULT_STYLE = { primaryColor: '#00529B', headerText: '', footerText: '', showScores: 1 } as const;

/** Small, because every PDF carries it, and a PNG, because a logo is often transparent. */
export async function readLogoFile(name: string, folder: string, problems: Problems): Promise<Buffer | undefined> {
  const file = path.resolve(folder, name);
  try {
    return await sharp(file)
      .autoOrient()
      .resize(LOGO_LONG_EDGE, LOGO_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
      .png()
      .toBuffer();
  } catch (error) {
    problems.add(`organisation.logo: ${name} can’t be read as an image (${messageOf(error)}).`);
    return undefined;
  }
}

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
