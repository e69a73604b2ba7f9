import { OutboxScreen } from './OutboxScreen';

export const outboxRoutes = [{ name: 'Outbox', component: OutboxScreen, titleKey: 'outbox.title' }];
