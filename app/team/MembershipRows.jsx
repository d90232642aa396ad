import { useNavigation } from '@react-navigation/native';
import { Card, Row } from '../../components/ui';
import { useSession } from '../../providers/SessionProvider';
import { t } from '../../src/i18n';
import DeleteAccountRow from './DeleteAccountRow';
import LeaveRow from './LeaveRow';

/** A card for the Account screen: join another workspace, leave this one, delete the account. */
export default function MembershipRows() {
  const navigation = useNavigation();
  if (!useSession().user) return null;
  return (
    <Card>
      <Row icon="log-in" title={t('team.join.title')} onPress={() => navigation.navigate('Join')} />
      <LeaveRow />
      <DeleteAccountRow />
    </Card>
  );
}
