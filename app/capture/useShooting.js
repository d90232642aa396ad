import { useRef, useState } from 'react';
import { LIMITS } from '#invoicing/limits.js';
import { hasReachedVideoLimit } from '../../lib/cameraSettings';
import { haptics } from '../../lib/haptics';
import { pickImages } from '../../lib/picker';
import { useDarkroom } from '../../providers/DarkroomProvider';
import { importPhotos, listShots, saveExposure } from '../../src/features/capture/api';
import { useShots } from '../../src/features/capture/queries';
import { t } from '../../src/i18n';
import { planRefusal } from '../../src/shared/access/access';
import { useReadOnly } from '../../src/shared/access/useReadOnly';
import { ask, showFailure } from '../../src/shared/feedback/feedback';
import { fileOf } from '../../src/shared/media/localFiles';
import { useAccess, useStore } from '../../src/shared/query/storeContext';

const showMessage = (title, message) =>
  ask({ title, message, action: t('common.ok'), cancel: null });

/** One visit to the camera: the shots so far, and the ways to add to them. */
export function useShooting({ projectId, camera, locator }) {
  const store = useStore();
  const access = useAccess();
  const darkroom = useDarkroom();
  const readOnly = useReadOnly({ projectId });
  const [ids, setIds] = useState([]);
  // The same shots, including those still being saved.
  const saves = useRef([]);
  const { data: shots = [] } = useShots(ids);

  function track(saving) {
    const save = Promise.resolve(saving).then(
      (id) => {
        setIds((now) => [...now, id]);
        return id;
      },
      (error) => {
        camera.stop();
        haptics.refusal();
        showFailure(error);
      },
    );
    saves.current.push(save);
  }

  /** Tells the user if the size limit ended this video. Resolves to `evidenceId`. */
  async function reportVideoLimit(evidenceId) {
    const original = await fileOf(store, evidenceId, 'original');
    if (hasReachedVideoLimit(original.bytes)) {
      const max = LIMITS.videoBytes / 1024 ** 2;
      showMessage(t('capture.clipLimit.title'), t('capture.clipLimit.message', { max }));
    }
    return evidenceId;
  }

  /** The shutter is free again as soon as the camera is; saving goes on behind it. */
  async function shoot() {
    if (readOnly) throw readOnly;
    if (camera.type === 'video' && !access.has('video')) throw planRefusal('video');
    const exposure = camera.expose();
    haptics.tap();
    const shot = { projectId, exposure, locator: locator.forShot() };
    const saving = saveExposure(store, darkroom, shot);
    track(exposure.type === 'video' ? saving.then(reportVideoLimit) : saving);
    if (exposure.type === 'photo') await Promise.allSettled([exposure.taken]);
  }

  async function importFromLibrary() {
    if (readOnly) throw readOnly;
    const picked = await pickImages({ multiple: true });
    const reasons = await importPhotos(store, darkroom, { projectId, picked, onSaved: track });
    if (!reasons.length) return;
    showMessage(t('capture.import.leftOut', { count: reasons.length }), reasons.join('\n\n'));
  }

  /** Ends the visit, and resolves to the ids of its shots in the order taken. */
  async function finish() {
    const saved = await listShots(store, await Promise.all(saves.current.splice(0)));
    setIds([]);
    return saved.map(({ id }) => id).reverse();
  }

  return { shots, shoot, importFromLibrary, finish };
}
