import { useState } from 'react';
import { Chips, FilterBar, PagedList, Text } from '../../components/ui';
import { MOST_COUNTED } from '../../src/features/documents/lists';
import { useDocumentCount, useDocumentPages } from '../../src/features/documents/queries';
import { t } from '../../src/i18n';
import { ROWS_PER_PAGE } from '../../src/shared/query/hooks';
import DocumentCard, { DocumentColumns } from './DocumentCard';

const filtersOf = (...statuses) => [
  { value: undefined, label: t('common.all') },
  ...statuses.map((value) => ({ value, label: t(`documents.status.${value}`) })),
];

const FILTERS = {
  invoice: filtersOf('unpaid', 'overdue', 'draft', 'paid', 'void'),
  estimate: filtersOf('draft', 'waiting', 'approved', 'declined', 'void'),
};

/** The Money tab's invoices or estimates, under its `header`. With none yet, `createFirst` is a button's props. */
export default function DocumentList({ kind, header, createFirst, status, onStatus }) {
  const [search, setSearch] = useState('');
  const documents = useDocumentPages({ kind, status, search });
  const loaded = documents.data?.length;
  const many = loaded >= ROWS_PER_PAGE;
  const counted = useDocumentCount(
    { kind, status, search },
    { enabled: many && !documents.isPlaceholderData },
  );
  const count = many ? (counted.data ?? loaded) : loaded;
  const shown = count > MOST_COUNTED ? `${MOST_COUNTED.toLocaleString('en')}+` : count;
  const empty = createFirst
    ? {
        icon: 'file-text',
        title: t(`documents.${kind}.empty`),
        message: t(`documents.${kind}.emptyHint`),
        action: createFirst,
      }
    : { icon: 'filter', title: t('documents.emptyStatus') };

  const filters = !createFirst && documents.isSuccess && (
    <>
      <FilterBar
        search={{ label: t(`documents.${kind}.search`), value: search, onChange: setSearch }}
      >
        <Chips
          label={t('documents.statusLabel')}
          options={FILTERS[kind]}
          value={status}
          onChange={onStatus}
        />
      </FilterBar>
      {count > 0 && (
        <>
          <Text variant="small" color="secondary">
            {t(`documents.${kind}.count`, { count, shown })}
          </Text>
          <DocumentColumns />
        </>
      )}
    </>
  );

  return (
    <PagedList
      query={documents}
      header={
        <>
          {header}
          {filters}
        </>
      }
      empty={empty}
      filtered={Boolean(search)}
      renderRow={(document) => <DocumentCard document={document} />}
    />
  );
}
