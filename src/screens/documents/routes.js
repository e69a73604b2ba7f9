import { AddDocumentScreen } from './AddDocumentScreen';
import { DocumentReviewScreen } from './DocumentReviewScreen';
import { DocumentScanScreen } from './DocumentScanScreen';
import { DocumentScreen } from './DocumentScreen';
import { DocumentsScreen } from './DocumentsScreen';
import { DocumentUploadScreen } from './DocumentUploadScreen';

export const documentRoutes = [
  { name: 'Documents', component: DocumentsScreen, titleKey: 'documents.title', tabIcon: 'document-text' },
  { name: 'AddDocument', component: AddDocumentScreen, titleKey: 'documents.form.title' },
  { name: 'DocumentUpload', component: DocumentUploadScreen, titleKey: 'documents.upload.title' },
  { name: 'DocumentReview', component: DocumentReviewScreen, titleKey: 'documents.review.title' },
  { name: 'Document', component: DocumentScreen, titleKey: 'documents.detail.title' },
  {
    name: 'DocumentScan',
    component: DocumentScanScreen,
    titleKey: 'documents.scan.title',
    // From iOS 26 a drag anywhere on the screen goes back, which conflicts with panning a zoomed page.
    options: { fullScreenGestureEnabled: false },
  },
].map((route) => ({ ...route, flag: 'documents' }));
