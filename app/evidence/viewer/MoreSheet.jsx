import { useState } from 'react';
import { Card, Row, Sheet } from '../../../components/ui';
import { t } from '../../../src/i18n';
import NoteSheet from '../NoteSheet';

/** What else can be done to one piece of evidence. `attached` is true when a document opened it. */
export default function MoreSheet({ evidence, actions, attached, onClose }) {
  const [noting, setNoting] = useState(false);
  if (noting) return <NoteSheet evidence={evidence} onClose={onClose} />;

  const closeAnd = (action) => () => {
    onClose();
    return action();
  };
  return (
    <Sheet title={t(`evidence.type.${evidence.type}`)} onClose={onClose}>
      <Card>
        {actions.attach && !attached && (
          <Row
            icon="file-plus"
            title={t('evidence.attach.title')}
            onPress={closeAnd(actions.attach)}
          />
        )}
        <Row
          icon="message-square"
          title={t('evidence.noteAndTag')}
          onPress={() => setNoting(true)}
        />
        <Row icon="folder" title={t('evidence.moveTitle')} onPress={closeAnd(actions.move)} />
        <Row
          icon="trash-2"
          color="danger"
          title={t('common.delete')}
          onPress={closeAnd(actions.remove)}
        />
      </Card>
    </Sheet>
  );
}
