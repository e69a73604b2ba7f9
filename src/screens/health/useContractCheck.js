import { useToday } from '../../hooks/useCalendar';
import { useCombinedQuery } from '../../hooks/useCombinedQuery';
import { useDocuments } from '../../hooks/useDocuments';
import { useResource } from '../../hooks/useResource';
import { checkCredentials } from '../../lib/contractValidity';

/** Returns { query, credentials }. credentials is the result of checkCredentials: empty until loaded, or without contract. */
export function useContractCheck(contract) {
  const today = useToday();
  const query = useCombinedQuery({
    assignments: useResource('assignments'),
    documents: useDocuments(),
    healthRecords: useResource('healthRecords'),
  });
  return { query, credentials: query.data && contract ? checkCredentials({ ...query.data, contract, today }) : [] };
}
