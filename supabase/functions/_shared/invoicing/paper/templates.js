import { classicStyles } from './styles/classic.js';
import { compactStyles } from './styles/compact.js';
import { modernStyles } from './styles/modern.js';

/** Templates share all their markup. Each is a style sheet and its usual number of photos in a row. */
export const TEMPLATES = [
  { id: 'classic', styles: classicStyles, photosPerRow: 2 },
  { id: 'modern', styles: modernStyles, photosPerRow: 1 },
  { id: 'compact', styles: compactStyles, photosPerRow: 4 },
];

export const templateOf = (look) =>
  TEMPLATES.find(({ id }) => id === look.templateId) ?? TEMPLATES[0];

export const PHOTOS_PER_ROW = [1, 2, 3, 4];

export const photosPerRowOf = (look) =>
  PHOTOS_PER_ROW.includes(look.photosPerRow) ? look.photosPerRow : templateOf(look).photosPerRow;
