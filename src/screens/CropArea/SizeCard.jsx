import Card from '../../components/Card.jsx';
import Chip from '../../components/Chip.jsx';
import DensityNotice from '../../components/dose/DensityNotice.jsx';
import Field from '../../components/Field.jsx';
import WrappingRow from '../../components/WrappingRow.jsx';
import { tones } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { hasPerPlantDose } from '../../domain/crop/species.js';
import AreaFields from './AreaFields.jsx';

const MODE_ICONS = { plants: 'leaf', area: 'grid' };

/** The area or the plant count. Only a crop with a per-plant dose offers the choice. */
export default function SizeCard({ crop, form }) {
  const { t } = useTranslation();
  const { values, errors, setFieldValue } = form;
  return (
    <Card
      title={t(`crop.size.${values.mode}`)}
      tone={(errors.area || errors.plants) && tones.error}
    >
      {hasPerPlantDose(crop) && (
        <WrappingRow role="radiogroup">
          {Object.entries(MODE_ICONS).map(([mode, icon]) => (
            <Chip
              key={mode}
              icon={icon}
              label={t(`crop.mode.${mode}`)}
              isSelected={mode === values.mode}
              onPress={() => setFieldValue('mode', mode)}
            />
          ))}
        </WrappingRow>
      )}
      {values.mode === 'plants' ? (
        <Field
          isNumeric
          label={t('crop.plants')}
          value={values.plants}
          error={errors.plants && t(errors.plants)}
          onChangeText={(text) => setFieldValue('plants', text)}
        />
      ) : (
        <>
          <AreaFields form={form} />
          {hasPerPlantDose(crop) && values.cropId && (
            <DensityNotice plantsPerHa={crop.plantsPerHa} />
          )}
        </>
      )}
    </Card>
  );
}
