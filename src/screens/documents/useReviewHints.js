import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useCalendar';
import { useDocuments } from '../../hooks/useDocuments';
import { useResource } from '../../hooks/useResource';
import { findDuplicate, getExtractedValues, isSameName } from '../../lib/documentReview';
import { getDocumentName } from '../../lib/documents';
import { getExpiry } from '../../lib/expiry';

const createWarning = (text, icon) => ({ text, icon, tone: 'warning' });

/** Returns a function from a field's name to its hint, for the review form's current values. */
export function useReviewHints(document, values) {
  const { t } = useTranslation();
  const today = useToday();
  const documents = useDocuments().data ?? [];
  const profileName = useResource('profile').data?.fullName;
  const extractedValues = getExtractedValues(document);
  const duplicate = findDuplicate({ number: values.number, document, documents });
  const isExpired = !values.neverExpires && getExpiry(values.expiryDate, today).state === 'expired';
  const isNameCompared = Boolean(profileName && values.holderName.trim());
  const isNameMatching = isNameCompared && isSameName(values.holderName, profileName);

  return (name) => {
    if (name === 'number' && duplicate) {
      return createWarning(t('documents.review.duplicate', { name: getDocumentName(duplicate, t) }), 'copy-outline');
    }
    if (name === 'holderName' && isNameCompared) {
      return isNameMatching
        ? { text: t('documents.review.nameMatches'), icon: 'checkmark', tone: 'success' }
        : createWarning(t('documents.review.nameDiffers', { name: profileName }), 'person-outline');
    }
    if (document.readings?.[name]?.isUncertain && values[name] === extractedValues[name]) {
      return createWarning(t('documents.review.uncertain'), 'eye-outline');
    }
    return name === 'expiryDate' && isExpired
      ? createWarning(t('documents.review.alreadyExpired'), 'time-outline')
      : undefined;
  };
}
