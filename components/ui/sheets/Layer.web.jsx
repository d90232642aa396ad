import { Modal } from 'react-native';

/** A dialog, which keeps the focus inside and closes on Escape. */
export default function Layer({ label, onClose, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
