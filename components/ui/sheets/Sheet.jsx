import Overlays from './Overlays';
import SheetFrame from './SheetFrame';

/** A floating sheet: `title`, `onClose`, `children`, a fixed `footer`. Render it only while it is open. */
export default function Sheet(props) {
  return <SheetFrame {...props} above={<Overlays onLeave={props.onClose} />} />;
}
