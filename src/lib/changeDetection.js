// Each detector compares two copies of a resource and returns changes: { kind, recordId?, title? }.

const DOCUMENT_CHANGES = { verified: 'documentVerified', rejected: 'documentRejected' };
const FORM_CHANGES = { assigned: 'formAssigned', accepted: 'formAccepted', returned: 'formReturned' };
const ENDED_ASSIGNMENT_STATUSES = ['completed', 'cancelled'];

const indexById = (records) => new Map(records.map((record) => [record.id, record]));
const isActiveAssignment = ({ status }) => !ENDED_ASSIGNMENT_STATUSES.includes(status);

function detectStatusChanges(previousRecords, records, kindsByStatus) {
  const previousById = indexById(previousRecords);
  return records
    .filter(({ id, status }) => status in kindsByStatus && previousById.get(id)?.status !== status)
    .map(({ id, status }) => ({ kind: kindsByStatus[status], recordId: id }));
}

function detectNoticeChanges(previous, { results }) {
  const previousById = indexById(previous.results);
  // An older notice moves into the loaded pages when a newer one is withdrawn.
  const oldestLoadedMs = previous.next ? Date.parse(previous.results.at(-1).publishedAt) : -Infinity;
  return results
    .filter(
      ({ id, isUnread, publishedAt }) => isUnread && !previousById.has(id) && Date.parse(publishedAt) > oldestLoadedMs,
    )
    .map(({ id, title }) => ({ kind: 'noticePublished', recordId: id, title }));
}

/** Documents that the company imports arrive verified, and are no decision on anything that the user sent. */
function detectDocumentChanges(previous, documents) {
  const previousById = indexById(previous);
  const knownDocuments = documents.filter(({ id }) => previousById.has(id));
  return detectStatusChanges(previous, knownDocuments, DOCUMENT_CHANGES);
}

function detectProfileChanges(previous, profile) {
  return previous.pendingChanges && !profile.pendingChanges ? [{ kind: 'profileReviewed' }] : [];
}

/** Leaves out readiness, which follows the user's own documents. */
function summarizeAssignment(assignment) {
  const { status, vesselName, port, plannedJoin, plannedSignOff, updates, joiningSteps, travelLegs, hotel } =
    assignment;
  return JSON.stringify([
    status,
    vesselName,
    port,
    plannedJoin,
    plannedSignOff,
    updates,
    joiningSteps,
    travelLegs,
    hotel,
  ]);
}

function detectAssignmentChanges(previous, assignments) {
  const previousById = indexById(previous);
  const currentById = indexById(assignments);
  const added = assignments.filter((assignment) => !previousById.has(assignment.id) && isActiveAssignment(assignment));
  const changed = previous.filter((assignment) =>
    currentById.has(assignment.id)
      ? summarizeAssignment(assignment) !== summarizeAssignment(currentById.get(assignment.id))
      : isActiveAssignment(assignment),
  );
  return [
    ...added.map(({ id }) => ({ kind: 'assignmentAdded', recordId: id })),
    ...changed.map(({ id }) => ({ kind: 'assignmentChanged', recordId: id })),
  ];
}

/** By resource name: (previousData, data) => changes. */
export const CHANGE_DETECTORS = {
  notices: detectNoticeChanges,
  documents: detectDocumentChanges,
  forms: (previous, forms) => detectStatusChanges(previous, forms, FORM_CHANGES),
  profile: detectProfileChanges,
  assignments: detectAssignmentChanges,
};
