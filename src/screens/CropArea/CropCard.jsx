import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import Chip from '../../components/Chip.jsx';
import CropPicture from '../../components/illustrations/CropPicture.jsx';
import ListRow from '../../components/ListRow.jsx';
import Message from '../../components/Message.jsx';
import WrappingRow from '../../components/WrappingRow.jsx';
import { tones } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { getOtherTranslation } from '../../i18n/translations.js';

function getVariantIcon({ variantEn }) {
  const name = variantEn.toLowerCase();
  if (name.includes('rainfed')) return 'rainy';
  return name.includes('irrigated') ? 'water' : 'leaf';
}

/** The chosen species and its variants. A sole variant is shown too, for the limits in its name. */
export default function CropCard({ species, form: { values, errors, setFieldValue }, onChange }) {
  const { t, language, getRowText } = useTranslation();
  const variants = species.crops.filter((crop) => crop.variantEn !== null);
  return (
    <Card tone={errors.cropId && tones.error}>
      <ListRow
        leading={<CropPicture speciesId={species.id} size="large" />}
        title={getRowText(species, 'name')}
        subtitle={getOtherTranslation(language).getShortName(species)}
        note={t('crop.change')}
        trailingIcon="swap-horizontal"
        onPress={onChange}
      />
      {variants.length > 1 && <AppText bold>{t('crop.variant')}</AppText>}
      {variants.length > 0 && (
        <WrappingRow role="radiogroup">
          {variants.map((crop) => (
            <Chip
              key={crop.id}
              icon={getVariantIcon(crop)}
              label={getRowText(crop, 'variant')}
              isSelected={crop.id === values.cropId}
              onPress={() => setFieldValue('cropId', crop.id)}
            />
          ))}
        </WrappingRow>
      )}
      {errors.cropId && <Message text={t(errors.cropId)} />}
    </Card>
  );
}
