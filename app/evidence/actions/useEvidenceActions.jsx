import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { LIMITS } from '#invoicing/limits.js';
import { Button, PickerSheet, Sheet } from '../../../components/ui';
import { Refusal } from '../../../lib/errors';
import {
  checkRemovable,
  moveEvidence,
  removeEvidence,
  tagEvidence,
} from '../../../src/features/evidence/api';
import { t } from '../../../src/i18n';
import { askToDelete, toast } from '../../../src/shared/feedback/feedback';
import { useAccess, useStore } from '../../../src/shared/query/storeContext';
import { useProjectChoices } from '../../projects/useProjectChoices';
import { stageChoices } from '../labels';
import AttachSheet from './AttachSheet';

function TagSheet({ ids, onDone, onClose }) {
  const store = useStore();
  const choices = [...stageChoices, { value: null, label: t('evidence.noTag') }];
  return (
    <Sheet title={t('evidence.tag')} onClose={onClose}>
      {choices.map(({ value, label }) => (
        <Button
          key={label}
          main
          variant={value ? 'secondary' : 'link'}
          title={label}
          onPress={() => tagEvidence(store, ids, value).then(onDone)}
        />
      ))}
    </Sheet>
  );
}

function MoveSheet({ ids, projectId, onDone, onClose }) {
  const store = useStore();
  const { options, ...search } = useProjectChoices();

  async function move(target) {
    await moveEvidence(store, ids, target);
    toast(t('evidence.moved', { project: options.find(({ value }) => value === target).label }));
    onDone();
  }

  return (
    <PickerSheet
      {...search}
      title={t('evidence.moveTitle')}
      options={options.filter(({ value }) => value !== projectId)}
      emptyText={t('evidence.noOtherProject')}
      onPick={move}
      onClose={onClose}
    />
  );
}

const SHEETS = { tag: TagSheet, move: MoveSheet, attach: AttachSheet };

/**
 * What the grid and the viewer do to the evidence `ids` of one project, and the `sheet` that they
 * render for it. `attach` is there only for a role that sees documents.
 */
export function useEvidenceActions({ ids, projectId, onChanged, onRemoved = onChanged }) {
  const store = useStore();
  const navigation = useNavigation();
  const seesDocuments = useAccess().can('money');
  const [open, setOpen] = useState(null);
  const count = ids.length;

  function attach() {
    const max = LIMITS.evidencePerDocument;
    if (count > max) throw new Refusal(t('evidence.tooManyChosen', { max, length: count }));
    setOpen('attach');
  }

  async function remove() {
    await checkRemovable(store, ids);
    const question = ['removeTitle', 'removeMessage'].map((part) =>
      t(`evidence.${part}`, { count }),
    );
    if (!(await askToDelete(...question))) return;
    await removeEvidence(store, ids);
    toast(t('evidence.removed', { count }));
    onRemoved();
  }

  const onClose = () => setOpen(null);
  const onDone = () => {
    onClose();
    onChanged?.();
  };
  const OpenSheet = SHEETS[open];
  return {
    annotate: () => navigation.navigate('Annotate', { ids: ids.join(',') }),
    tag: () => setOpen('tag'),
    move: () => setOpen('move'),
    attach: seesDocuments ? attach : null,
    remove,
    sheet: OpenSheet && <OpenSheet {...{ ids, projectId, onDone, onClose }} />,
  };
}
