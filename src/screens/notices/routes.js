import { NoticeScreen } from './NoticeScreen';
import { NoticesScreen } from './NoticesScreen';

export const noticeRoutes = [
  {
    name: 'Notices',
    component: NoticesScreen,
    titleKey: 'notices.title',
    flag: 'notices',
    tabIcon: 'megaphone',
    tabLabelKey: 'notices.tabLabel',
  },
  { name: 'Notice', component: NoticeScreen, titleKey: 'notices.detailTitle', flag: 'notices' },
];
