import { createContext, useContext, useMemo, useState } from 'react';
import {
  applyCropForm,
  createManualDraft,
  createReportDraft,
  createScanDraft,
  markDraftSaved,
} from '../domain/draft/draft.js';
import { createId } from '../services/createId.js';

const DraftContext = createContext(null);
const DraftActionsContext = createContext(null);

const createDraftIds = () => ({ reportId: createId(), recommendationId: createId() });

export function DraftProvider({ children }) {
  const [draft, setDraft] = useState(null);

  const actions = useMemo(
    () => ({
      startManualDraft: () => setDraft(createManualDraft(createDraftIds())),
      startScanDraft: (scan, previous) =>
        setDraft(createScanDraft(createDraftIds(), scan, previous)),
      startReportDraft: (report, recommendationId = createId()) =>
        setDraft(createReportDraft(report, recommendationId)),
      updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
      submitCropForm(cropForm) {
        const unusedId = createId();
        setDraft((current) => applyCropForm(current, cropForm, unusedId));
      },
      markSaved: (savedDraft, report) =>
        setDraft((current) => markDraftSaved(current, savedDraft, report)),
    }),
    [],
  );

  return (
    <DraftActionsContext value={actions}>
      <DraftContext value={draft}>{children}</DraftContext>
    </DraftActionsContext>
  );
}

export function useDraft() {
  return useContext(DraftContext);
}

export function useDraftActions() {
  return useContext(DraftActionsContext);
}
