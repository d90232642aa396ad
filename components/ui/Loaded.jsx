import { t } from '../../src/i18n';
import { messageOf } from '../../src/shared/feedback/feedback';
import { signInFor } from '../navigation/navigationRef';
import Button from './Button';
import Empty from './Empty';
import Spinner from './Spinner';

/** Shows a query's loading, failed and missing states, and otherwise `children(data)`. */
export default function Loaded({ query, children }) {
  const title = t('common.error.load');
  if (query.isPending) return <Spinner />;
  if (query.isError) {
    const signIn = signInFor(query.error);
    const retry = { title: t('common.retry'), onPress: query.refetch };
    return (
      <Empty icon="alert-circle" title={title} message={messageOf(query.error)} action={retry}>
        {signIn && <Button variant="link" title={t('auth.signInAgain')} onPress={signIn} />}
      </Empty>
    );
  }
  if (query.data === null)
    return <Empty icon="slash" title={title} message={t('common.error.gone')} />;
  return children(query.data);
}
