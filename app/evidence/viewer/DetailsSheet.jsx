import { useState } from 'react';
import { stampPlace, stampTime } from '#invoicing/stamp.js';
import { Button, Card, Notice, Row, Sheet, Stack, ValueRow } from '../../../components/ui';
import { originalIsIntact } from '../../../src/features/evidence/api';
import { t } from '../../../src/i18n';
import { offerUpgrade } from '../../../src/shared/feedback/feedback';
import { useAccess, useStore } from '../../../src/shared/query/storeContext';
import SyncBadge from '../../uploads/SyncBadge';
import { clipTime } from '../labels';

const label = (name, values) => t(`evidence.details.${name}`, values);

function HashCheck({ evidence }) {
  const store = useStore();
  const [intact, setIntact] = useState(null);
  if (intact !== null) {
    return (
      <Notice tone={intact ? 'success' : 'danger'} message={label(intact ? 'intact' : 'altered')} />
    );
  }
  return (
    <Button
      variant="secondary"
      icon="shield"
      title={label('check')}
      onPress={async () => setIntact(await originalIsIntact(store, evidence))}
    />
  );
}

export default function DetailsSheet({ evidence, failure, onClose }) {
  const { memberId } = useStore();
  const access = useAccess();
  const { source, stage, width, height, durationMs, sha256, createdBy, authorName } = evidence;
  const place = stampPlace(evidence);
  const teammate = (access.isAdmin && authorName) || t('common.teammate');

  return (
    <Sheet
      title={label('title')}
      onClose={onClose}
      footer={Boolean(sha256) && <HashCheck evidence={evidence} />}
    >
      <Stack row justify="center">
        <SyncBadge labelled ownerId={evidence.id} />
      </Stack>
      {!evidence.stampedId && (
        <Notice
          tone="warning"
          title={label('noCopy')}
          message={`${label('drawnStamp')} ${failure?.message ?? label('copyComing')}`}
        />
      )}
      <Card>
        <ValueRow stacked label={label(source)} value={stampTime(evidence)} />
        <ValueRow stacked label={label('place')} value={place} />
        {!place && source === 'camera' && !access.has('location') && (
          <Row locked title={label('place')} onPress={() => offerUpgrade('location')} />
        )}
        <ValueRow
          label={label('author')}
          value={createdBy === memberId ? t('common.you') : teammate}
        />
        <ValueRow label={t('projects.one')} value={evidence.projectName} />
        <ValueRow label={t('evidence.tag')} value={stage && t(`evidence.stage.${stage}`)} />
        <ValueRow label={label('size')} value={width && `${width} × ${height}`} />
        <ValueRow label={label('length')} value={durationMs && clipTime(durationMs / 1000)} />
        <ValueRow stacked label={t('evidence.note')} value={evidence.note} />
        <ValueRow stacked label={label('hash')} value={sha256} />
      </Card>
    </Sheet>
  );
}
