import EmptyState from './EmptyState';
import Page from './Page';

const MissingPage = ({ noun }) => (
  <Page>
    <EmptyState
      icon="file-question-outline"
      title={`This ${noun} is not here`}
      message="It was deleted, has not synced yet, or is outside your residences."
    />
  </Page>
);

export default MissingPage;
