import { markNoticesRead } from '../../lib/notices';
import { markNoticeRead } from '../../services/notices';

export const noticeWrites = {
  markNoticeRead: {
    getRecordKey: ({ noticeId }) => `notice:${noticeId}`,
    async send(api, { noticeId }, { config }) {
      try {
        await markNoticeRead(api, noticeId, config);
      } catch (error) {
        // A withdrawn notice leaves nothing to mark, and nothing for the user to correct.
        if (error.code !== 'not_found') {
          throw error;
        }
      }
    },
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
