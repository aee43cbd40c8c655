import { useMemo } from 'react';
import Button from '../../components/Button.jsx';
import ErrorAnchor from '../../components/ErrorAnchor.jsx';
import Screen from '../../components/frame/Screen.jsx';
import ScrollContent from '../../components/frame/ScrollContent.jsx';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard.jsx';
import { useDraftActions } from '../../context/DraftContext.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { NUTRIENT_IDS } from '../../data/soilParameters.js';
import { hasUnsavedChanges } from '../../domain/draft/draft.js';
import { getScanStatus } from '../../domain/draft/getScanStatus.js';
import { createSoilFormSchema } from '../../domain/draft/soilForm.js';
import { buildRatingsReadout } from '../../domain/speech/readouts.js';
import { useForm } from '../../hooks/useForm.js';
import { useReadout } from '../../hooks/useReadout.js';
import { useToday } from '../../hooks/useToday.js';
import DetailsSection from './DetailsSection.jsx';
import ExtrasSection from './ExtrasSection.jsx';
import NutrientField from './NutrientField.jsx';
import ReviewIntro from './ReviewIntro.jsx';

const PROMPT_BY_SCAN_STATUS = {
  none: 'prompt_manual_entry',
  unread: 'prompt_card_unread',
  incomplete: 'prompt_card_incomplete',
  uncertain: 'prompt_value_uncertain',
  read: 'prompt_review',
};

export default function SoilForm({ draft, navigation }) {
  const { t } = useTranslation();
  const { updateDraft } = useDraftActions();
  const today = useToday();
  const scanStatus = getScanStatus(draft);

  function openScreen(routeName, soilForm) {
    updateDraft({ soilForm });
    navigation.navigate(routeName);
  }

  const form = useForm({
    initialValues: draft.soilForm,
    validationSchema: useMemo(() => createSoilFormSchema(today), [today]),
    onSubmit: (soilForm) => openScreen('CropArea', soilForm),
  });
  const { values, errors, firstError, setFieldValue, submitForm } = form;
  const { isPlaying, toggleReadout } = useReadout(buildRatingsReadout, values);

  return (
    <Screen
      title={t('review.title')}
      step={1}
      promptClipIds={[PROMPT_BY_SCAN_STATUS[scanStatus]]}
      footer={<Button icon="arrow-forward" label={t('review.next')} onPress={submitForm} />}
    >
      <ScrollContent>
        <ReviewIntro
          draft={draft}
          scanStatus={scanStatus}
          onRetake={() => openScreen('Capture', values)}
        />
        {NUTRIENT_IDS.map((id) => (
          <ErrorAnchor key={id} fieldNames={[id]} firstError={firstError}>
            <NutrientField
              nutrientId={id}
              entry={values[id]}
              errorKey={errors[id]}
              reading={draft.reading}
              isAbsent={id === 'n' && values.hasNoNitrogen}
              setFieldValue={setFieldValue}
            />
          </ErrorAnchor>
        ))}
        <Button
          variant="secondary"
          icon={isPlaying ? 'stop' : 'play'}
          label={t(isPlaying ? 'voice.stopReadout' : 'review.playRatings')}
          onPress={toggleReadout}
        />
        <DetailsSection form={form} reading={draft.reading} />
        <ExtrasSection form={form} reading={draft.reading} />
      </ScrollContent>
      <UnsavedChangesGuard isActive={hasUnsavedChanges({ ...draft, soilForm: values })} />
    </Screen>
  );
}
