import { LoadedScreen, Notice, Screen } from '../../components/ui';
import HtmlPage from '../../components/ui/HtmlPage';
import { usePreview } from '../../src/features/documents/queries';
import { t } from '../../src/i18n';
import ShareButton from './ShareButton';

export default function PreviewScreen({ route: { params } }) {
  const title = t('documents.preview');
  return (
    <LoadedScreen title={title} query={usePreview(params.id)}>
      {({ html, paper, warning }) => (
        <Screen
          scroll={false}
          width="dashboard"
          title={title}
          footer={
            <>
              {warning && <Notice tone="warning" message={warning} />}
              <ShareButton id={params.id} />
            </>
          }
        >
          <HtmlPage html={html} paper={paper} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
