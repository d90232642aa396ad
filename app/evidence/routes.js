import AnnotateScreen from './annotate/AnnotateScreen';
import ViewerScreen from './viewer/ViewerScreen';

// A sideways drag draws or turns the page here, so it must not also go back.
const options = { gestureEnabled: false };

export const routes = [
  { name: 'Annotate', path: 'annotate', component: AnnotateScreen, black: true, options },
  { name: 'Viewer', path: 'evidence/:id', component: ViewerScreen, black: true, options },
];
