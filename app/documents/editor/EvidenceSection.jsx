import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Row, Section } from '../../../components/ui';
import { t } from '../../../src/i18n';
import EvidencePicker from '../../evidence/EvidencePicker';
import EvidenceStrip from '../../evidence/EvidenceStrip';

export default function EvidenceSection() {
  const { value: ids, onChange } = useController({ name: 'evidenceIds' }).field;
  const projectId = useWatch({ name: 'projectId' });
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Section title={t('documents.evidence.title')} footer={t('documents.evidence.hint')}>
        {ids.length > 0 && (
          <EvidenceStrip ids={ids} onRemove={(gone) => onChange(ids.filter((id) => id !== gone))} />
        )}
        <Row
          icon="camera"
          color="link"
          title={t('documents.evidence.attach')}
          onPress={() => {
            Keyboard.dismiss();
            setPicking(true);
          }}
        />
      </Section>
      {picking && (
        <EvidencePicker
          projectId={projectId}
          value={ids}
          onDone={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
