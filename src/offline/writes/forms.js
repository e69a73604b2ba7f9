import { applyFormReply } from '../../lib/forms';
import { saveFormDraft, submitForm } from '../../services/forms';

/** The payload is { formId, title } and the request's body. Each write holds all answers, so it replaces the earlier. */
function createFormWrite(sendRequest, titleKey) {
  return {
    getRecordKey: ({ formId }) => `form:${formId}`,
    send: (api, { formId, title: _title, ...body }, { config }) => sendRequest(api, formId, body, config),
    resource: 'forms',
    applyResult: applyFormReply,
    supersedes: ['saveFormDraft', 'submitForm'],
    describe: ({ formId, title }, t) => ({
      icon: 'create-outline',
      title: t(titleKey, { title }),
      screen: 'Task',
      params: { formId },
    }),
  };
}

export const formWrites = {
  saveFormDraft: createFormWrite(saveFormDraft, 'tasks.draftWrite'),
  submitForm: createFormWrite(submitForm, 'tasks.submissionWrite'),
};
