import { useMemo } from 'react';
import { leave } from '../../../components/navigation/navigationRef';
import {
  Card,
  DateField,
  FormScreen,
  LoadedScreen,
  Notice,
  ReadOnlyNotice,
  TextField,
} from '../../../components/ui';
import SignatureField from '../../../components/ui/fields/SignatureField';
import { keepsClient, saveDocument } from '../../../src/features/documents/api';
import { dropDraft } from '../../../src/features/documents/drafts';
import { useEditorContent, useRoomRefusal } from '../../../src/features/documents/queries';
import { editProblem } from '../../../src/features/documents/rules';
import { readProject } from '../../../src/features/projects/api';
import { t } from '../../../src/i18n';
import { messageOf, showFailure, toast } from '../../../src/shared/feedback/feedback';
import { useFormat } from '../../../src/shared/format/useFormat';
import { useRuledForm } from '../../../src/shared/forms/useRuledForm';
import { useStore } from '../../../src/shared/query/storeContext';
import ClientField from '../../clients/ClientField';
import ProjectField from '../../projects/ProjectField';
import { schema, typedDocument } from './documentForm';
import EvidenceSection from './EvidenceSection';
import LinesSection from './LinesSection';
import LiveTotals, { TotalFooter, TotalsSection } from './LiveTotals';
import TermsSection from './TermsSection';
import { changedFields, useDraft } from './useDraft';

function NoRoomNotice({ kind }) {
  const refusal = useRoomRefusal(kind);
  if (!refusal) return null;
  const explain = () => showFailure(refusal);
  return <Notice tone="warning" icon="lock" message={refusal.message} onPress={explain} />;
}

/** Says up front why Save would be refused. */
function Obstacle({ document }) {
  if (!document.id) return <NoRoomNotice kind={document.kind} />;
  const problem = editProblem(document.settlement);
  if (!problem) return <ReadOnlyNotice document={document} />;
  return <Notice tone="warning" icon="lock" message={problem} />;
}

function Editor({ start, document, draft, navigation }) {
  const store = useStore();
  const format = useFormat();
  const { id, kind, clientId, settlement } = document;
  const typed = useMemo(() => typedDocument(document, format), [document, format]);
  const clientFixed = Boolean(id) && keepsClient(settlement);
  const form = useRuledForm(schema, { ...typed, ...draft, ...(clientFixed && { clientId }) });
  const notKept = useDraft(form, start, typed);

  async function save(values) {
    // Only what was changed here, so that a teammate's edit that arrived meanwhile stays.
    const fields = id
      ? { ...changedFields(values, typed, form.getValues()), id }
      : { ...values, kind };
    const saved = await saveDocument(store, fields, start);
    toast(t(`documents.${kind}.saved`));
    if (id) leave(navigation);
    else navigation.replace('Document', { id: saved.id });
  }

  async function takeClientOf(projectId) {
    const project = await readProject(store, projectId);
    if (!project?.clientId || form.getValues('clientId')) return;
    form.setValue('clientId', project.clientId, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <LiveTotals control={form.control}>
      <FormScreen
        title={t(`documents.${kind}.${id ? 'edit' : 'new'}`)}
        form={form}
        onSave={save}
        onDiscard={() => store.transaction((tx) => dropDraft(tx, start))}
        footer={<TotalFooter />}
      >
        <Obstacle document={document} />
        {draft && <Notice icon="edit-3" message={t('documents.draft.restored')} />}
        {notKept && (
          <Notice tone="danger" title={t('documents.draft.notKept')} message={messageOf(notKept)} />
        )}
        <Card>
          <ClientField
            required
            name="clientId"
            disabled={clientFixed}
            hint={clientFixed ? t('documents.locked.client') : null}
          />
          <ProjectField name="projectId" onPicked={takeClientOf} />
          <DateField required name="issueDate" label={t('documents.issueDate')} />
        </Card>
        <LinesSection />
        <TotalsSection />
        <EvidenceSection />
        <TermsSection kind={kind} />
        <Card>
          <TextField
            kind="long"
            name="notes"
            label={t('documents.notes')}
            placeholder={t('documents.notesPlaceholder')}
          />
          <SignatureField name="signature" label={t('documents.signature.yours')} />
        </Card>
      </FormScreen>
    </LiveTotals>
  );
}

/** Edits the document `id`, or begins one of `kind`; see `readForEditor` for the other params. */
export default function EditorScreen({ navigation, route: { params } }) {
  const start = useMemo(
    () =>
      params?.id
        ? { id: params.id }
        : { ...params, kind: params?.kind === 'estimate' ? 'estimate' : 'invoice' },
    [params],
  );
  return (
    <LoadedScreen title={t('documents.one')} query={useEditorContent(start)}>
      {(content) => <Editor start={start} navigation={navigation} {...content} />}
    </LoadedScreen>
  );
}
