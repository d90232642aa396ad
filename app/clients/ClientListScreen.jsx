import { useState } from 'react';
import { Chips, FilterBar, ListCard, ListColumns, PagedList, Screen } from '../../components/ui';
import { useClientPages } from '../../src/features/clients/queries';
import { t } from '../../src/i18n';

const FILTERS = [
  { value: false, label: t('clients.current') },
  { value: true, label: t('clients.archived') },
];

export default function ClientListScreen({ navigation }) {
  const [archived, setArchived] = useState(false);
  const [search, setSearch] = useState('');
  const clients = useClientPages({ archived, search });
  const isEmpty = !archived && !search && !clients.isPlaceholderData && !clients.data?.length;
  const createAction = { title: t('clients.new'), onPress: () => navigation.navigate('NewClient') };
  return (
    <Screen
      scroll={false}
      width="wide"
      title={t('clients.title')}
      action={!isEmpty && createAction}
    >
      <PagedList
        query={clients}
        filtered={Boolean(search)}
        empty={
          archived
            ? { icon: 'archive', title: t('clients.emptyArchived') }
            : {
                icon: 'book',
                title: t('clients.empty'),
                message: t('clients.emptyHint'),
                action: createAction,
              }
        }
        header={
          <>
            <FilterBar search={{ label: t('clients.search'), value: search, onChange: setSearch }}>
              <Chips
                label={t('clients.title')}
                options={FILTERS}
                value={archived}
                onChange={setArchived}
              />
            </FilterBar>
            {clients.data?.length > 0 && (
              <ListColumns
                title={t('clients.one')}
                details={[t('clients.email'), t('clients.phone'), t('clients.address')]}
              />
            )}
          </>
        }
        renderRow={({ id, name, email, phone, address }) => (
          <ListCard
            title={name}
            details={[email, phone, address]}
            onPress={() => navigation.navigate('Client', { id })}
          />
        )}
      />
    </Screen>
  );
}
