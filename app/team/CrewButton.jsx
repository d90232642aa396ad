import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ButtonPair, Icon, PickerSheet, Tap, Text } from '../../components/ui';
import { checkRoomToInvite } from '../../src/features/team/api';
import { setAssignments } from '../../src/features/team/assignments';
import { useCrews, useWorkers } from '../../src/features/team/queries';
import { t } from '../../src/i18n';
import { offerUpgrade } from '../../src/shared/feedback/feedback';
import { useAccess, useStore } from '../../src/shared/query/storeContext';
import { themed } from '../../theme';
import { memberChoice } from './memberLabels';
import { toggled } from './toggled';

function CrewSheet({ projectId, crew, onClose }) {
  const navigation = useNavigation();
  const store = useStore();
  const { data: workers } = useWorkers();
  if (!workers) return null;

  function assign(picked) {
    const [memberId, assigned] = toggled(crew, picked);
    return setAssignments(store, [{ projectId, memberId, assigned }]);
  }

  async function invite() {
    await checkRoomToInvite(store);
    onClose();
    navigation.navigate('Invite', { projectId });
  }

  return (
    <PickerSheet
      title={t('team.crew.title')}
      options={workers.map(memberChoice)}
      emptyText={t('team.crew.empty')}
      value={crew}
      onPick={assign}
      onClose={onClose}
      footer={
        <ButtonPair
          cancel={{ title: t('team.invite.action'), icon: 'user-plus', onPress: invite }}
          action={{ title: t('common.done'), onPress: onClose }}
        />
      }
    />
  );
}

/** On a project's screen: how many field workers it has, and the way to assign them. */
export default function CrewButton({ project: { id } }) {
  const styles = useStyles();
  const locked = !useAccess().has('team');
  const [open, setOpen] = useState(false);
  const crew = useCrews([id]).data?.[id] ?? [];
  const count = crew.length;
  return (
    <>
      <Tap
        label={t('team.crew.label', { count })}
        onPress={() => (locked ? offerUpgrade('team') : setOpen(true))}
        style={styles.button}
      >
        <Icon name={locked ? 'lock' : 'users'} size={16} color="link" />
        <Text variant="small" weight="semibold" color="link">
          {count ? t('team.crew.count', { count }) : t('team.crew.title')}
        </Text>
      </Tap>
      {open && <CrewSheet projectId={id} crew={crew} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = themed(({ size, space }) => ({
  button: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
