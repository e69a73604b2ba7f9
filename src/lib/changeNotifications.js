const NOTICE_ROUTES = { recordScreen: 'Notice', idParam: 'noticeId', listScreen: 'Notices' };
const DOCUMENT_ROUTES = { recordScreen: 'Document', idParam: 'documentId', listScreen: 'Documents' };
const FORM_ROUTES = { recordScreen: 'Task', idParam: 'formId', listScreen: 'Tasks' };
const ASSIGNMENT_ROUTES = { recordScreen: 'Joining', idParam: 'assignmentId', listScreen: 'Joining' };

const ROUTES_BY_KIND = {
  noticePublished: NOTICE_ROUTES,
  documentVerified: DOCUMENT_ROUTES,
  documentRejected: DOCUMENT_ROUTES,
  formAssigned: FORM_ROUTES,
  formAccepted: FORM_ROUTES,
  formReturned: FORM_ROUTES,
  profileReviewed: { listScreen: 'Profile' },
  assignmentAdded: ASSIGNMENT_ROUTES,
  assignmentChanged: ASSIGNMENT_ROUTES,
};

function buildNotification(kind, changes, t) {
  const { recordScreen, idParam, listScreen } = ROUTES_BY_KIND[kind];
  const [{ recordId, title }] = changes;
  const isSingleRecord = changes.length === 1 && recordId;
  return {
    id: `${kind}:${recordId ?? ''}`,
    channel: kind === 'noticePublished' ? 'notices' : 'statusChanges',
    title: t(`notifications.changes.${kind}`, { count: changes.length }),
    body: (isSingleRecord && title) || t('notifications.openForDetails'),
    target: isSingleRecord ? { name: recordScreen, params: { [idParam]: recordId } } : { name: listScreen },
  };
}

/**
 * Returns one notification per kind of change, so that weeks offline do not end in dozens. The text shows on the
 * lock screen: it names nothing but the title of a notice, which is the same for the whole crew.
 */
export function buildChangeNotifications({ changes, settings, t }) {
  const isEnabled = ({ channel }) =>
    channel === 'notices' ? settings.notifiesNotices : settings.notifiesStatusChanges;
  return [...new Set(changes.map(({ kind }) => kind))]
    .map((kind) =>
      buildNotification(
        kind,
        changes.filter((change) => change.kind === kind),
        t,
      ),
    )
    .filter(isEnabled);
}
