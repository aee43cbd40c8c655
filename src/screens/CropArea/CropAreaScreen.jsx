import { useCallback, useEffect, useState } from 'react';
import Button from '../../components/Button.jsx';
import ErrorAnchor from '../../components/ErrorAnchor.jsx';
import Screen from '../../components/frame/Screen.jsx';
import ScrollContent from '../../components/frame/ScrollContent.jsx';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard.jsx';
import { useDraft, useDraftActions } from '../../context/DraftContext.jsx';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { getSpecies } from '../../domain/crop/species.js';
import { cropFormSchema, getDisplayedCrop, selectSpecies } from '../../domain/draft/cropForm.js';
import { hasUnsavedChanges } from '../../domain/draft/draft.js';
import { getCropPromptClipIds } from '../../domain/speech/cropClips.js';
import { useForm } from '../../hooks/useForm.js';
import AgeCard from './AgeCard.jsx';
import CropCard from './CropCard.jsx';
import SizeCard from './SizeCard.jsx';
import SpeciesGrid from './SpeciesGrid.jsx';

export default function CropAreaScreen({ navigation, route }) {
  const { t } = useTranslation();
  const draft = useDraft();
  const { submitCropForm, updateDraft } = useDraftActions();
  const [isGridVisible, setIsGridVisible] = useState(draft.cropForm.speciesId === null);

  const form = useForm({
    initialValues: draft.cropForm,
    validationSchema: cropFormSchema,
    onSubmit(cropForm) {
      submitCropForm(cropForm);
      navigation.navigate('Result');
    },
  });
  const { values, firstError, setValues, submitForm } = form;

  // Back unmounts this form, so its values move to the draft for the next visit.
  useEffect(
    () => navigation.addListener('beforeRemove', () => updateDraft({ cropForm: values })),
    [navigation, updateDraft, values],
  );

  const chooseSpecies = useCallback(
    (speciesId) => {
      setValues((current) => selectSpecies(current, speciesId));
      setIsGridVisible(false);
    },
    [setValues],
  );

  const crop = getDisplayedCrop(values);
  return (
    <Screen
      title={t('crop.title')}
      step={2}
      promptClipIds={isGridVisible ? ['prompt_crop'] : getCropPromptClipIds(values)}
      footer={
        !isGridVisible && (
          <Button icon="calculator" label={t('crop.calculate')} onPress={submitForm} />
        )
      }
    >
      {isGridVisible ? (
        <SpeciesGrid onSelect={chooseSpecies} />
      ) : (
        <ScrollContent>
          <ErrorAnchor fieldNames={['cropId']} firstError={firstError}>
            <CropCard
              species={getSpecies(values.speciesId)}
              form={form}
              onChange={() => setIsGridVisible(true)}
            />
          </ErrorAnchor>
          {crop.ageBands.length > 0 && (
            <ErrorAnchor fieldNames={['ageFromYear']} firstError={firstError}>
              <AgeCard ageBands={crop.ageBands} form={form} />
            </ErrorAnchor>
          )}
          <ErrorAnchor fieldNames={['area', 'plants']} firstError={firstError}>
            <SizeCard crop={crop} form={form} />
          </ErrorAnchor>
        </ScrollContent>
      )}
      {route.params?.isFirstStep && (
        <UnsavedChangesGuard isActive={hasUnsavedChanges({ ...draft, cropForm: values })} />
      )}
    </Screen>
  );
}
