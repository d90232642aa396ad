import { useState } from 'react';
import { z } from 'zod';
import { Card, FormSheet, TextField, ValueRow } from '../../components/ui';
import { setOwnName } from '../../src/features/team/api';
import { t } from '../../src/i18n';
import { rules } from '../../src/shared/forms/rules';
import { useRuledForm } from '../../src/shared/forms/useRuledForm';
import { useAccess, useStore } from '../../src/shared/query/storeContext';

const schema = z.object({ name: rules.text() });

function NameSheet({ initialName, onClose }) {
  const store = useStore();
  const form = useRuledForm(schema, { name: initialName });
  return (
    <FormSheet
      title={t('account.editName')}
      form={form}
      onSave={({ name }) => setOwnName(store, name)}
      onClose={onClose}
    >
      <Card>
        <TextField
          required
          autoFocus
          name="name"
          kind="name"
          label={t('account.name')}
          hint={t('account.nameHint')}
        />
      </Card>
    </FormSheet>
  );
}

export default function NameRow() {
  const { name } = useAccess();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ValueRow
        label={t('account.name')}
        value={name ?? t('account.addName')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <NameSheet initialName={name ?? ''} onClose={() => setIsEditing(false)} />}
    </>
  );
}
