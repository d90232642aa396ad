import { useState } from 'react';
import { Button, Notice, Sheet } from '../../../components/ui';
import { shareContent, shareFile } from '../../../lib/share';
import { renderImage } from '../../../lib/skia';
import { useDarkroom } from '../../../providers/DarkroomProvider';
import { markedPicture, stampedClip } from '../../../src/features/evidence/clientCopy';
import { t } from '../../../src/i18n';
import { useStore } from '../../../src/shared/query/storeContext';
import Tool from '../Tool';

/** Shares the stamped, marked copy, whatever the viewer is showing. A video offers clip or frame. */
export default function ShareTool({ evidence }) {
  const store = useStore();
  const { printCopyOf } = useDarkroom();
  const [choosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);

  async function sharePicture() {
    await printCopyOf(evidence.id);
    await shareContent(await markedPicture(store, renderImage, evidence));
    close();
  }

  async function shareClip() {
    await shareFile(await stampedClip(store, evidence));
    close();
  }

  return (
    <>
      <Tool
        icon="share"
        title={t('common.share')}
        onPress={evidence.type === 'video' ? () => setChoosing(true) : sharePicture}
      />
      {choosing && (
        <Sheet title={t('common.share')} onClose={close}>
          {evidence.stampedId ? (
            <Button main icon="video" title={t('evidence.share.clip')} onPress={shareClip} />
          ) : (
            <Notice message={t('evidence.share.frameOnly')} />
          )}
          <Button
            main
            icon="image"
            variant={evidence.stampedId ? 'secondary' : 'primary'}
            title={t('evidence.share.frame')}
            onPress={sharePicture}
          />
        </Sheet>
      )}
    </>
  );
}
