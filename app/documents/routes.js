import DocumentScreen from './detail/DocumentScreen';
import EditorScreen from './editor/EditorScreen';
import MoneyScreen from './MoneyScreen';
import PreviewScreen from './PreviewScreen';
import SignoffScreen from './SignoffScreen';

export const routes = [
  { name: 'Money', path: 'money', component: MoneyScreen, tab: true, icon: 'dollar-sign' },
  { name: 'NewDocument', path: 'documents/new', component: EditorScreen },
  { name: 'Document', path: 'documents/:id', component: DocumentScreen },
  { name: 'EditDocument', path: 'documents/:id/edit', component: EditorScreen },
  { name: 'DocumentPreview', path: 'documents/:id/preview', component: PreviewScreen },
  { name: 'SignDocument', path: 'documents/:id/sign', component: SignoffScreen },
].map((route) => ({ ...route, needs: 'money', parent: 'Money' }));
