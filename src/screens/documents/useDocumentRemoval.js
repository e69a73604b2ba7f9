import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/Confirmation';
import { useAction } from '../../hooks/useAction';
import { useOutbox } from '../../hooks/useOutbox';
import { getDocumentName } from '../../lib/documents';

/** A verified document can only be archived, and any other deleted. Returns useAction's result with its label. */
export function useDocumentRemoval(document) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const outbox = useOutbox();
  const { id: documentId, type, title, status } = document;
  const kind = status === 'verified' ? 'archive' : 'delete';
  const label = t(`documents.detail.${kind}`);

  const action = useAction(async () => {
    const isConfirmed = await confirm({
      title: t(`documents.detail.${kind}Title`),
      message: t(`documents.detail.${kind}Message`, { name: getDocumentName(document, t) }),
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.enqueue(kind === 'archive' ? 'archiveDocument' : 'deleteDocument', { documentId, type, title });
      // The review may have been opened from the document's own screen, which has nothing left to show.
      const isOpenedFromDocument = navigation.getState().routes.at(-2)?.params?.documentId === documentId;
      navigation.pop(isOpenedFromDocument ? 2 : 1);
    }
    return isConfirmed;
  });

  return { ...action, label, icon: kind === 'archive' ? 'archive-outline' : 'trash-outline' };
}
