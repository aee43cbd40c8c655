import { useDraft } from '../../context/DraftContext.jsx';
import { useTemporaryFileCleanup } from '../../hooks/useTemporaryFileCleanup.js';
import SoilForm from './SoilForm.jsx';

export default function ReviewScreen({ navigation }) {
  const draft = useDraft();
  // Review stays in the stack for as long as a scanned draft is in use.
  useTemporaryFileCleanup(draft.temporaryImageUri);

  // A retake starts another draft, and the key then resets the form.
  return <SoilForm key={draft.reportId} draft={draft} navigation={navigation} />;
}
