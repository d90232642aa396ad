import { useReadOnly } from '../../src/shared/access/useReadOnly';
import { showFailure } from '../../src/shared/feedback/feedback';
import Notice from './Notice';

/** Says why a `projectId` or a `document` cannot be edited on this plan, if that is so. */
export default function ReadOnlyNotice({ style, ...subject }) {
  const refusal = useReadOnly(subject);
  if (!refusal) return null;
  return (
    <Notice
      tone="warning"
      icon="lock"
      message={refusal.message}
      onPress={() => showFailure(refusal)}
      style={style}
    />
  );
}
