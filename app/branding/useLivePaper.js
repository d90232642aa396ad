import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { renderDocument } from '#invoicing/paper/document.js';
import { useInlined, useLatestInvoice } from '../../src/features/paper/queries';
import { sampleContent } from '../../src/features/paper/sample';
import { t } from '../../src/i18n';
import { sameValue } from '../../src/shared/db/validate';
import { useStore } from '../../src/shared/query/storeContext';

/** Where each default shows. Only a new document takes them, so changing one brings up the sample. */
const DEFAULT_PARTS = {
  defaultTermsDays: '.parties',
  defaultDepositPercent: '.sums',
  defaultLateFeePercent: '.passage',
  defaultNotes: '.passage',
  signature: '.signatures',
};

const PARTS = {
  ...DEFAULT_PARTS,
  standardTerms: '.passage',
  photosPerRow: '.photos',
  footer: '.closing',
};

/** The profile with the form's changes. A field that does not read yet keeps its last good value. */
function useDraft(schema, profile) {
  const { subscribe } = useFormContext();
  const [draft, setDraft] = useState({ values: profile, changed: null });
  useEffect(() => {
    const callback = ({ name, values }) => {
      const { success, data } = schema.shape[name]?.safeParse(values[name]) ?? {};
      if (success) setDraft((old) => ({ values: { ...old.values, [name]: data }, changed: name }));
    };
    return subscribe({ formState: { values: true }, callback });
  }, [schema, subscribe]);
  return useDeferredValue(draft);
}

/**
 * The latest invoice, or a sample, as the form would have it look: `{ paper, caption, reveal }`.
 * `reveal` selects the part that last changed. `paper` is null while the invoice loads.
 */
export function useLivePaper(schema, profile) {
  const store = useStore();
  const { values, changed } = useDraft(schema, profile);
  const { data: latest, isPending } = useLatestInvoice();
  const { data: logo } = useInlined(values.logo);
  const { data: signature } = useInlined(values.signature);

  const differs = (key) => !sameValue(values[key], profile[key]);
  const needsSample =
    Object.keys(DEFAULT_PARTS).some(differs) ||
    (differs('photosPerRow') && !latest?.evidence.length);
  const invoice = needsSample ? null : latest;

  const paper = useMemo(
    () =>
      renderDocument({
        ...(invoice ?? sampleContent(store, values, signature)),
        look: { ...values, logo },
      }),
    [invoice, store, values, signature, logo],
  );
  return {
    paper: isPending ? null : paper,
    caption: invoice ? t('branding.latest') : t('branding.sample'),
    reveal: PARTS[changed] ?? '.letterhead',
  };
}
