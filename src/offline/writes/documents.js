import { getDocumentIcon, getDocumentName } from '../../lib/documents';
import { upsertRecord } from '../../lib/records';
import { archiveDocument, confirmDocument, deleteDocument } from '../../services/documents';
import { sendDocument } from '../documentTransport';

/** The parts that writes to an existing document share. Their payload has its documentId, type and title. */
function defineDocumentWrite(titleKey) {
  return {
    getRecordKey: ({ documentId }) => `document:${documentId}`,
    resource: 'documents',
    applyResult: upsertRecord,
    describe: (payload, t) => ({
      icon: getDocumentIcon(payload.type),
      title: t(titleKey, { name: getDocumentName(payload, t) }),
      screen: 'Document',
      params: { documentId: payload.documentId },
    }),
  };
}

export const documentWrites = {
  /** uploadKey identifies the upload on the phone, and stays the same when a refused one is corrected. */
  uploadDocument: {
    getRecordKey: ({ uploadKey }) => `upload:${uploadKey}`,
    send: (api, { uploadKey: _uploadKey, ...fields }, context) => sendDocument(api, fields, context),
    resource: 'documents',
    // A replayed reply is older than the document that a refresh has already brought.
    applyResult: (documents, document) =>
      documents.some(({ id }) => id === document.id) ? documents : [document, ...documents],
    describe: (payload, t) => ({
      icon: getDocumentIcon(payload.type),
      title: getDocumentName(payload, t),
      screen: 'DocumentUpload',
      params: { uploadKey: payload.uploadKey },
    }),
  },

  confirmDocument: {
    ...defineDocumentWrite('documents.review.write'),
    send: (api, { documentId, values }, { config }) => confirmDocument(api, documentId, values, config),
  },

  archiveDocument: {
    ...defineDocumentWrite('documents.detail.archiveWrite'),
    send: (api, { documentId }, { config }) => archiveDocument(api, documentId, config),
  },

  deleteDocument: {
    ...defineDocumentWrite('documents.detail.deleteWrite'),
    supersedes: ['confirmDocument'],
    send: (api, { documentId }, { config }) => deleteDocument(api, documentId, config),
    successCodes: ['not_found'],
    applyResult: (documents, _result, { documentId }) => documents.filter(({ id }) => id !== documentId),
  },
};
