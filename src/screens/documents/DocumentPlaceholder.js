import { MissingRecord } from '../../components/QueryPlaceholder';
import { QueryScreen } from '../../components/Screen';

/** The screen for a document that has not loaded or does not exist. */
export function DocumentPlaceholder({ query }) {
  return <QueryScreen query={query}>{() => <MissingRecord />}</QueryScreen>;
}
