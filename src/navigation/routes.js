import { documentRoutes } from '../screens/documents/routes';
import { healthRoutes } from '../screens/health/routes';
import { helpRoutes } from '../screens/help/routes';
import { homeRoutes } from '../screens/home/routes';
import { joiningRoutes } from '../screens/joining/routes';
import { noticeRoutes } from '../screens/notices/routes';
import { outboxRoutes } from '../screens/outbox/routes';
import { payRoutes } from '../screens/pay/routes';
import { profileRoutes } from '../screens/profile/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { taskRoutes } from '../screens/tasks/routes';
import { vacancyRoutes } from '../screens/vacancies/routes';
import { voyageRoutes } from '../screens/voyage/routes';

/**
 * Each is { name, component, titleKey, flag?, tabIcon?, tabLabelKey?, options? }. tabIcon is the filled Ionicons name,
 * tabLabelKey replaces a title that is too long for a tab, and options are stack options.
 */
const ROUTES = [
  ...documentRoutes,
  ...healthRoutes,
  ...helpRoutes,
  ...homeRoutes,
  ...joiningRoutes,
  ...noticeRoutes,
  ...outboxRoutes,
  ...payRoutes,
  ...profileRoutes,
  ...settingsRoutes,
  ...taskRoutes,
  ...vacancyRoutes,
  ...voyageRoutes,
];

export function getPermittedRoutes(featureFlags) {
  return ROUTES.filter(({ flag }) => !flag || featureFlags.includes(flag));
}
