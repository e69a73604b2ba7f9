import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { useLocalDraftTime } from '../../hooks/useForms';
import { getFormDisplayStatus } from '../../lib/forms';

const STATUS_TONES = { returned: 'warning', refused: 'danger', submitted: 'info', accepted: 'success' };

export function FormStatusChip({ form }) {
  const { t } = useTranslation();
  const status = getFormDisplayStatus(form, useLocalDraftTime(form) !== null);
  return <Chip label={t([`tasks.status.${status}`, 'tasks.status.unknown'])} tone={STATUS_TONES[status]} />;
}
