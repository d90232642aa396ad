import { t } from '../../src/i18n';
import { messageOf } from '../../src/shared/feedback/feedback';
import Empty from './Empty';
import Spinner from './Spinner';

/** Shows a query's loading, failed and missing states, and otherwise `children(data)`. */
export default function Loaded({ query, children }) {
  const title = t('common.error.load');
  if (query.isPending) return <Spinner />;
  if (query.isError) {
    const retry = { title: t('common.retry'), onPress: query.refetch };
    return (
      <Empty icon="alert-circle" title={title} message={messageOf(query.error)} action={retry} />
    );
  }
  if (query.data === null)
    return <Empty icon="slash" title={title} message={t('common.error.gone')} />;
  return children(query.data);
}
