import common from './common.json';
import documents from './documents.json';
import health from './health.json';
import help from './help.json';
import home from './home.json';
import joining from './joining.json';
import notices from './notices.json';
import notifications from './notifications.json';
import outbox from './outbox.json';
import pay from './pay.json';
import profile from './profile.json';
import settings from './settings.json';
import signIn from './signIn.json';
import tasks from './tasks.json';
import vacancies from './vacancies.json';
import voyage from './voyage.json';

export default [
  common,
  signIn,
  home,
  notices,
  outbox,
  documents,
  tasks,
  profile,
  joining,
  health,
  vacancies,
  pay,
  settings,
  voyage,
  notifications,
  help,
];
