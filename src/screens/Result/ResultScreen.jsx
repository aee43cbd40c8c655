import { useMemo } from 'react';
import Button from '../../components/Button.jsx';
import RecommendationView from '../../components/dose/RecommendationView.jsx';
import Screen from '../../components/frame/Screen.jsx';
import ScrollContent from '../../components/frame/ScrollContent.jsx';
import Notice from '../../components/Notice.jsx';
import { useSlipSharing } from '../../components/report/useSlipSharing.jsx';
import { useDraft, useDraftActions } from '../../context/DraftContext.jsx';
import { useReports } from '../../context/ReportsContext.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { buildReport } from '../../domain/draft/buildReport.js';
import { hasUnsavedChanges } from '../../domain/draft/draft.js';
import SavedActions from './SavedActions.jsx';
import { useBackToLeaveFlow } from './useBackToLeaveFlow.js';
import { useSaveReport } from './useSaveReport.js';

export default function ResultScreen({ navigation }) {
  const { t } = useTranslation();
  const draft = useDraft();
  const { updateDraft } = useDraftActions();
  // A restore during this draft can store a newer version than the one that the draft holds.
  const savedReport = useReports().reports.find(({ id }) => id === draft.reportId) ?? null;
  const isSaved = draft.hasBeenSaved && !hasUnsavedChanges(draft);

  const report = useMemo(
    () => buildReport({ ...draft, savedReport }, t('field.defaultPlotName')),
    [draft, savedReport, t],
  );
  const recommendation = report.recommendations.find(({ id }) => id === draft.recommendationId);
  const otherChangedRecommendations = report.recommendations.filter(
    (other) => other !== recommendation && !savedReport.recommendations.includes(other),
  );

  const [saveReport, isSaving] = useSaveReport(draft, report);
  const { shareSlip, isSharing, hiddenSlip } = useSlipSharing(savedReport, recommendation);

  useBackToLeaveFlow(isSaved);

  const footer = isSaved ? (
    <SavedActions isSharing={isSharing} onShare={shareSlip} />
  ) : (
    <Button
      icon="bookmark"
      label={t(savedReport ? 'result.saveChanges' : 'result.save')}
      isBusy={isSaving}
      onPress={saveReport}
    />
  );

  return (
    <>
      {hiddenSlip}
      <Screen
        title={t('result.title')}
        step={3}
        promptClipIds={[isSaved ? 'prompt_saved' : 'prompt_result']}
        footer={footer}
      >
        <ScrollContent>
          {otherChangedRecommendations.length > 0 && (
            <Notice icon="refresh" text={t('result.othersChanged')} />
          )}
          <RecommendationView
            soilTest={report}
            recommendation={recommendation}
            onSelectSource={(phosphorusSourceId) => updateDraft({ phosphorusSourceId })}
          >
            <Button
              variant="secondary"
              icon="create-outline"
              label={t('result.change')}
              onPress={() => navigation.popTo('CropArea', {}, { merge: true })}
            />
          </RecommendationView>
          {otherChangedRecommendations.map((other) => (
            <RecommendationView key={other.id} soilTest={report} recommendation={other} />
          ))}
        </ScrollContent>
      </Screen>
    </>
  );
}
