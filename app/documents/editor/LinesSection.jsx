import { useEffect, useState } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Row, Section } from '../../../components/ui';
import { lineCountProblem, refuseIf } from '../../../src/features/documents/rules';
import { t } from '../../../src/i18n';
import { ask } from '../../../src/shared/feedback/feedback';
import { useFormat } from '../../../src/shared/format/useFormat';
import { useStore } from '../../../src/shared/query/storeContext';
import ItemPickerSheet from '../../inventory/ItemPickerSheet';
import LineRow from '../LineRow';
import { useFoldedLines } from '../useFoldedLines';
import { isBlank, isUnfinished, lineSoFar, typedLine } from './documentForm';
import OpenLine from './OpenLine';

function ClosedLine({ line, onPress }) {
  if (isBlank(line)) {
    return <Row color="secondary" title={t('documents.lines.blank')} onPress={onPress} />;
  }
  if (!isUnfinished(line)) return <LineRow taxed line={lineSoFar(line)} onPress={onPress} />;
  return (
    <Row
      icon="alert-circle"
      color="danger"
      title={t('documents.lines.unfinished')}
      detail={line.description}
      onPress={onPress}
    />
  );
}

const askToRemove = () =>
  ask({
    title: t('documents.lines.remove'),
    message: t('documents.lines.removeQuestion'),
    action: t('common.remove'),
    destructive: true,
  });

/** The index of the one line whose fields show. A refused save opens the first line at fault. */
function useOpenLine() {
  const { getValues, setFocus } = useFormContext();
  const { errors, submitCount } = useFormState();
  const [open, setOpen] = useState(() => {
    const index = getValues('lines').findIndex((line) => isBlank(line) || isUnfinished(line));
    return index < 0 ? null : index;
  });
  const [refusal, setRefusal] = useState({ submitCount });

  if (refusal.submitCount !== submitCount) {
    const index = Array.isArray(errors.lines) ? errors.lines.findIndex(Boolean) : -1;
    const comesFirst = index >= 0 && !errors.clientId && !errors.issueDate;
    const field = comesFirst && `lines.${index}.${Object.keys(errors.lines[index])[0]}`;
    if (index >= 0) setOpen(index);
    setRefusal({ submitCount, field });
  }
  useEffect(() => {
    if (refusal.field) setFocus(refusal.field);
  }, [refusal, setFocus]);

  return [open, setOpen];
}

// Only the open line has inputs, so a keystroke draws one line however many there are.
export default function LinesSection() {
  const store = useStore();
  const format = useFormat();
  const { getValues } = useFormContext();
  const { fields, append, remove, swap } = useFieldArray({ name: 'lines' });
  const [open, setOpen] = useOpenLine();
  const [picking, setPicking] = useState(false);
  const lineAt = (index) => getValues(`lines.${index}`);

  /** Adds a line at the end, in place of a blank one, with the cursor in its field `focus`. */
  function add(values, focus) {
    const last = lineAt(fields.length - 1);
    const index = last && isBlank(last) ? fields.length - 1 : fields.length;
    refuseIf(lineCountProblem(index + 1));
    if (index < fields.length) remove(index);
    append(typedLine({ id: store.newId(), ...values }, format), {
      focusName: `lines.${index}.${focus}`,
    });
    setOpen(index);
  }

  function addItem({ id, name, unit, unitPrice }) {
    add({ description: `${name} (${unit})`, unitPrice, inventoryItemId: id }, 'quantity');
  }

  function move(to) {
    swap(open, to);
    setOpen(to);
  }

  async function removeOpen() {
    if (!isBlank(lineAt(open)) && !(await askToRemove())) return;
    setOpen(null);
    remove(open);
  }

  const rows = useFoldedLines(
    fields,
    ({ id }, index) =>
      index === open ? (
        <OpenLine
          key={id}
          name={`lines.${index}`}
          onUp={index > 0 ? () => move(index - 1) : null}
          onDown={index < fields.length - 1 ? () => move(index + 1) : null}
          onRemove={removeOpen}
        />
      ) : (
        <ClosedLine key={id} line={lineAt(index)} onPress={() => setOpen(index)} />
      ),
    open,
  );

  return (
    <>
      <Section title={t('documents.lines.title')} footer={t('documents.lines.hint')}>
        {rows}
        <Row
          icon="plus"
          color="link"
          title={t('documents.lines.add')}
          onPress={() => add({}, 'description')}
        />
        <Row
          icon="package"
          color="link"
          title={t('documents.lines.fromInventory')}
          onPress={() => {
            Keyboard.dismiss();
            setPicking(true);
          }}
        />
      </Section>
      {picking && <ItemPickerSheet onPick={addItem} onClose={() => setPicking(false)} />}
    </>
  );
}
