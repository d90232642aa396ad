import { Button, Loaded, Screen } from '../../../components/ui';
import HtmlPage from '../../../components/ui/HtmlPage';
import { sharePdf } from '../../../lib/pdf';
import { t } from '../../../src/i18n';

/** Previews the paper that `query` reads, under `children`, and shares it. */
export default function PaperScreen({ title, query, children }) {
  const share = query.data && (
    <Button
      main
      icon="share"
      title={t('payments.sharePdf')}
      disabled={query.isPlaceholderData}
      onPress={() => sharePdf(query.data)}
    />
  );
  return (
    <Screen scroll={false} title={title} footer={share}>
      {children}
      <Loaded query={query}>{(paper) => <HtmlPage {...paper} />}</Loaded>
    </Screen>
  );
}
