import { openURL } from 'expo-linking';
import {
  Card,
  LoadedScreen,
  Notice,
  Pill,
  Row,
  Screen,
  Section,
  ValueRow,
} from '../../components/ui';
import { removeClient, setClientArchived } from '../../src/features/clients/api';
import { useClientRecord } from '../../src/features/clients/queries';
import { checkRoomForProject } from '../../src/features/projects/api';
import { useProjectPages } from '../../src/features/projects/queries';
import { t } from '../../src/i18n';
import { askToDelete, toast } from '../../src/shared/feedback/feedback';
import { useStore } from '../../src/shared/query/storeContext';
import ClientDocuments from '../documents/ClientDocuments';
import ClientAccount from '../payments/ClientAccount';
import { projectPill } from '../projects/projectStatus';

function ClientProjects({ clientId, navigation }) {
  const store = useStore();
  const { data: projects, hasNextPage, fetchNextPage } = useProjectPages({ clientId });
  const create = () =>
    checkRoomForProject(store).then(() => navigation.navigate('NewProject', { clientId }));
  return (
    <Section title={t('projects.title')}>
      {projects?.map(({ id, name, siteAddress, status }) => (
        <Row
          key={id}
          title={name}
          detail={siteAddress}
          right={<Pill {...projectPill(status)} />}
          onPress={() => navigation.navigate('Project', { id })}
        />
      ))}
      {hasNextPage && (
        <Row
          icon="chevron-down"
          color="link"
          title={t('clients.moreProjects')}
          onPress={fetchNextPage}
        />
      )}
      <Row icon="plus" color="link" title={t('projects.new')} onPress={create} />
    </Section>
  );
}

export default function ClientScreen({
  navigation,
  route: {
    params: { id },
  },
}) {
  const store = useStore();

  async function remove({ name }) {
    const message = t('clients.deleteQuestion', { name });
    if (!(await askToDelete(t('clients.delete'), message))) return;
    await removeClient(store, id);
    toast(t('clients.deleted'));
    navigation.goBack();
  }

  return (
    <LoadedScreen title={t('clients.one')} query={useClientRecord(id)}>
      {(client) => (
        <Screen
          title={client.name}
          action={{
            title: t('common.edit'),
            onPress: () => navigation.navigate('EditClient', { id }),
          }}
        >
          {client.archivedAt && (
            <Notice tone="neutral" icon="archive" message={t('clients.isArchived')} />
          )}
          <ClientAccount client={client} />
          <Section title={t('clients.contact')}>
            <ValueRow stacked label={t('clients.name')} value={client.name} />
            <ValueRow
              stacked
              label={t('clients.email')}
              value={client.email}
              onPress={() => openURL(`mailto:${encodeURIComponent(client.email)}`)}
            />
            <ValueRow
              stacked
              label={t('clients.phone')}
              value={client.phone}
              onPress={() => openURL(`tel:${client.phone.replace(/[^\d+]/g, '')}`)}
            />
            <ValueRow stacked label={t('clients.address')} value={client.address} />
          </Section>
          <ClientDocuments client={client} />
          <ClientProjects clientId={id} navigation={navigation} />
          <Card>
            <Row
              icon="archive"
              color="link"
              title={t(client.archivedAt ? 'clients.restore' : 'clients.archive')}
              onPress={() => setClientArchived(store, id, !client.archivedAt)}
            />
            {!client.hasDocuments && (
              <Row
                icon="trash-2"
                color="danger"
                title={t('clients.delete')}
                onPress={() => remove(client)}
              />
            )}
          </Card>
        </Screen>
      )}
    </LoadedScreen>
  );
}
