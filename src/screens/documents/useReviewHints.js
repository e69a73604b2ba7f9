import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useCalendar';
import { useDocuments } from '../../hooks/useDocuments';
import { useResource } from '../../hooks/useResource';
import { findDuplicate, findReviewHints } from '../../lib/documentReview';
import { getDocumentName } from '../../lib/documents';

const HINT_STYLES = {
  alreadyExpired: { icon: 'time-outline', tone: 'warning' },
  duplicate: { icon: 'copy-outline', tone: 'warning' },
  nameDiffers: { icon: 'person-outline', tone: 'warning' },
  nameMatches: { icon: 'checkmark', tone: 'success' },
  uncertain: { icon: 'eye-outline', tone: 'warning' },
};

/** Returns a function from a field's name to its hint, for the review form's current values. */
export function useReviewHints(document, values) {
  const { t } = useTranslation();
  const today = useToday();
  const documents = useDocuments().data ?? [];
  const profileName = useResource('profile').data?.fullName;
  const duplicate = findDuplicate({ number: values.number, document, documents });
  const hintKeys = findReviewHints({ document, values, duplicate, profileName, today });

  return (fieldName) => {
    const key = hintKeys[fieldName];
    const name = key === 'duplicate' ? getDocumentName(duplicate, t) : profileName;
    return key && { ...HINT_STYLES[key], text: t(`documents.review.${key}`, { name }) };
  };
}
