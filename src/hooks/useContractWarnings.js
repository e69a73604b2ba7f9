import { useMemo } from 'react';

import { buildContractWarnings } from '../lib/contractValidity';
import { useToday } from './useCalendar';
import { useDocuments } from './useDocuments';
import { useResource } from './useResource';

/** Returns { kind, renewBy, vesselName, assignmentId } by the id of each document or health record that has a warning. */
export function useContractWarnings() {
  const today = useToday();
  const assignments = useResource('assignments').data;
  const documents = useDocuments().data;
  const healthRecords = useResource('healthRecords').data;

  return useMemo(
    () =>
      buildContractWarnings({
        assignments: assignments ?? [],
        documents: documents ?? [],
        healthRecords: healthRecords ?? [],
        today,
      }),
    [assignments, documents, healthRecords, today],
  );
}
