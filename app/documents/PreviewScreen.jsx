import { Button, LoadedScreen, Notice, Screen } from '../../components/ui';
import HtmlPage from '../../components/ui/HtmlPage';
import { usePaper } from '../../src/features/documents/queries';
import { t } from '../../src/i18n';
import { useSharePdf } from './useSharePdf';

export default function PreviewScreen({ route: { params } }) {
  const share = useSharePdf(params.id);
  const title = t('documents.preview');
  return (
    <LoadedScreen title={title} query={usePaper(params.id)}>
      {({ html, paper, warning }) => (
        <Screen
          scroll={false}
          width="dashboard"
          title={title}
          footer={
            <>
              {warning && <Notice tone="warning" message={warning} />}
              <Button main {...share} />
            </>
          }
        >
          <HtmlPage html={html} paper={paper} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
