import { useEffect, useId } from 'react';
import { useOverlays } from '../../../src/shared/feedback/feedback';
import QuestionSheet from './QuestionSheet';
import Toast from './Toast';
import UpgradeSheet from './UpgradeSheet';

/**
 * Draws toasts, questions and the upgrade sheet. They belong above the topmost sheet, so the app
 * and each open sheet have one of these, and the newest does the drawing.
 */
export default function Overlays({ onLeave }) {
  const id = useId();
  const { hosts, toast, question, upgrade } = useOverlays();

  useEffect(() => {
    useOverlays.setState((state) => ({ hosts: [...state.hosts, id] }));
    return () =>
      useOverlays.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }));
  }, [id]);

  if (hosts[hosts.length - 1] !== id) return null;
  return (
    <>
      {toast && <Toast toast={toast} atTop={hosts.length > 1 || Boolean(question ?? upgrade)} />}
      {question ? (
        <QuestionSheet {...question} onLeave={onLeave} />
      ) : (
        upgrade && <UpgradeSheet {...upgrade} onLeave={onLeave} />
      )}
    </>
  );
}
