import { TaskScreen } from './TaskScreen';
import { TasksScreen } from './TasksScreen';

export const taskRoutes = [
  { name: 'Tasks', component: TasksScreen, titleKey: 'tasks.title', flag: 'tasks', tabIcon: 'checkbox' },
  { name: 'Task', component: TaskScreen, titleKey: 'tasks.detailTitle', flag: 'tasks' },
];
