import { FinanceScreen } from './FinanceScreen';
import { PayslipScreen } from './PayslipScreen';
import { PayslipsScreen } from './PayslipsScreen';

export const payRoutes = [
  { name: 'Payslips', component: PayslipsScreen, titleKey: 'payslips.title', flag: 'payslip' },
  { name: 'Payslip', component: PayslipScreen, titleKey: 'payslips.detailTitle', flag: 'payslip' },
  { name: 'Finance', component: FinanceScreen, titleKey: 'finance.title', flag: 'finance' },
];
