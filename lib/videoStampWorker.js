import { overlayClip } from './videoOverlay';
import { serve } from './webWorker';

serve(({ clip, overlay }) => overlayClip(clip, overlay));
