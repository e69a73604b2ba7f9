import { useTranslation } from 'react-i18next';

import { getAssignmentPhase } from '../lib/assignments';
import { SegmentedControl } from './SegmentedControl';

/** Renders nothing unless there is a choice. onChange receives the assignment's id. */
export function AssignmentSwitcher({ assignments, value, onChange }) {
  const { t } = useTranslation();
  const options = assignments.map((assignment) => ({
    value: assignment.id,
    label: t(`assignments.phases.${getAssignmentPhase(assignment)}`),
  }));
  return options.length > 1 ? <SegmentedControl options={options} value={value} onChange={onChange} /> : null;
}
