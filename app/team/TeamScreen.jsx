import { useState } from 'react';
import { Card, Empty, PagedList, Row, Screen, SearchBox, Section } from '../../components/ui';
import { checkRoomToInvite } from '../../src/features/team/api';
import { useMembers } from '../../src/features/team/queries';
import { t } from '../../src/i18n';
import { offerUpgrade } from '../../src/shared/feedback/feedback';
import { useAccess, useStore } from '../../src/shared/query/storeContext';
import { themed } from '../../theme';
import MemberCard from './MemberCard';
import SeatMeter from './SeatMeter';

export default function TeamScreen({ navigation }) {
  const styles = useStyles();
  const store = useStore();
  const access = useAccess();
  const [search, setSearch] = useState('');
  const members = useMembers(search);
  const alone = useMembers('').data?.length === 1;

  const invite = {
    title: t('team.invite.action'),
    icon: access.has('team') ? undefined : 'lock',
    onPress: () => checkRoomToInvite(store).then(() => navigation.navigate('Invite')),
  };
  const locked = !access.has('roleControls');
  const header = (
    <>
      <SeatMeter />
      {!alone && (
        <>
          <Card>
            <Row
              icon="grid"
              title={t('team.access.title')}
              detail={t('team.access.hint')}
              locked={locked}
              onPress={() =>
                locked ? offerUpgrade('roleControls') : navigation.navigate('ProjectAccess')
              }
            />
          </Card>
          <SearchBox label={t('team.search')} value={search} onChange={setSearch} />
        </>
      )}
    </>
  );
  const firstStep = (
    <Empty
      icon="users"
      title={t('team.alone')}
      message={t('team.aloneHint')}
      action={{ ...invite, title: t('team.invite.title') }}
    />
  );

  function renderRow(member, index) {
    const card = (
      <MemberCard
        member={member}
        onPress={() => navigation.navigate('Member', { id: member.id })}
      />
    );
    if (member.status === members.data[index - 1]?.status) return card;
    return (
      <Section bare title={t(`team.groups.${member.status}`)} style={styles.group}>
        {card}
      </Section>
    );
  }

  return (
    <Screen scroll={false} width="wide" title={t('team.title')} action={invite}>
      <PagedList
        filtered
        query={members}
        header={header}
        renderRow={renderRow}
        ListFooterComponent={alone ? firstStep : null}
      />
    </Screen>
  );
}

const useStyles = themed(({ space }) => ({ group: { paddingTop: space.sm } }));
