import { useNavigation, useRoute } from '@react-navigation/native';

import { pickAssignment } from '../lib/assignments';
import { useToday } from './useCalendar';
import { useResource } from './useResource';

/**
 * Keeps the choice among selectAssignments(assignments, today) in the route's assignmentId.
 * Returns { query, assignment, switcherProps }; assignment is undefined until loaded, and if there is none.
 */
export function useSelectedAssignment(selectAssignments) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const today = useToday();
  const query = useResource('assignments');
  const assignments = selectAssignments(query.data ?? [], today);
  const assignment = pickAssignment(assignments, { assignmentId: params?.assignmentId, today });
  const onChange = (assignmentId) => navigation.setParams({ assignmentId });
  return { query, assignment, switcherProps: { assignments, value: assignment?.id, onChange } };
}
