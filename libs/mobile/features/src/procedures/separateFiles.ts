import type { Document, Procedure } from '@liasse/api-client';
import type { TFunction } from '@liasse/core';
import type { RemoteFile } from '../documents/documentFiles';
import { getDocumentTypeLabel } from '../documents/documentTypes';
import { findProcedureDocuments } from './requirementRow';

function getFileStem(procedure: Procedure, document: Document, t: TFunction): string {
  const { id, fileName, docType, periodMonth, issuedAt } = document;
  const requirement = procedure.requirements.find(({ docIds }) => docIds.includes(id));
  if (!requirement || docType === 'other') return fileName.slice(0, fileName.lastIndexOf('.'));
  const unit = requirement.series?.unit;
  const period =
    unit === 'year' ? issuedAt?.slice(0, 4) : unit && (periodMonth ?? issuedAt?.slice(0, 7));
  return [getDocumentTypeLabel(document, t), period].filter(Boolean).join(' ');
}

/**
 * The bundle's inputs, numbered in its order: "03 Pay slip 2026-12.pdf". These are the previews,
 * since a portal refuses an original that is a HEIC photo or has a password.
 */
export function listSeparateFiles(procedure: Procedure, t: TFunction): RemoteFile[] {
  const files = findProcedureDocuments(procedure, procedure.orderedDocIds).map((document) => ({
    route: `/documents/${document.id}/preview`,
    stem: getFileStem(procedure, document, t),
  }));
  if (procedure.form && !procedure.isFormMissing) {
    const route = `/procedures/${procedure.id}/letter`;
    files.unshift({ route, stem: t('procedures.letter.title') });
  }
  return files.map(({ route, stem }, index) => ({
    route,
    fileName: `${String(index + 1).padStart(2, '0')} ${stem}.pdf`,
  }));
}
