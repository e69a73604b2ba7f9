import { markNoticesRead } from '../../lib/notices';
import { markNoticeRead } from '../../services/notices';

export const noticeWrites = {
  markNoticeRead: {
    getRecordKey: ({ noticeId }) => `notice:${noticeId}`,
    send: (api, { noticeId }, { config }) => markNoticeRead(api, noticeId, config),
    successCodes: ['not_found'],
    resource: 'notices',
    applyResult: (notices, _result, { noticeId }) => markNoticesRead(notices, [noticeId]),
    describe: ({ noticeId, title }, t) => ({
      icon: 'megaphone-outline',
      title: t('notices.readReceipt', { title }),
      screen: 'Notice',
      params: { noticeId },
    }),
  },
};
