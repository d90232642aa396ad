import Footer from '../../components/layout/Footer';
import { ButtonPair, PagedList } from '../../components/ui';
import { useDocumentPages } from '../../src/features/documents/queries';
import { t } from '../../src/i18n';
import { useWide } from '../../theme';
import DocumentCard, { DocumentColumns } from './DocumentCard';
import { useNewDocument } from './useNewDocument';

export default function DocumentsTab({ project }) {
  const newDocument = useNewDocument();
  const wide = useWide();
  const within = { projectId: project.id };
  const documents = useDocumentPages(within);
  return (
    <>
      <PagedList
        query={documents}
        header={documents.data?.length > 0 && wide && <DocumentColumns />}
        empty={{
          icon: 'file-text',
          title: t('documents.emptyProject'),
          message: t('documents.emptyProjectHint'),
        }}
        renderRow={(document) => <DocumentCard document={document} />}
      />
      <Footer>
        <ButtonPair
          cancel={{ ...newDocument('estimate', within), main: true }}
          action={{ ...newDocument('invoice', within), main: true }}
        />
      </Footer>
    </>
  );
}
