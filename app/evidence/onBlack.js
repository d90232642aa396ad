/** Colors over photos and on the black viewer and editor, which are the same in light and dark. */
export const ON_BLACK = {
  page: '#000000',
  control: '#222733',
  track: '#4C515B',
  plate: 'rgba(0, 0, 0, 0.72)',
  text: '#FFFFFF',
  secondary: '#C4CAD4',
};
