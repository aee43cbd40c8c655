import { View } from 'react-native';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { SOIL_PARAMETERS } from '../../data/soilParameters.js';
import { getWeightFigure } from '../../domain/dose/quantity.js';
import Caption from '../Caption.jsx';
import Card from '../Card.jsx';
import ValueRow from '../ValueRow.jsx';

const TARGET_FIELDS = { n: 'targetN', p: 'targetP', k: 'targetK' };

function formatAdjustment(t, soilTest, nutrientId, factor) {
  const followsCarbon = nutrientId === 'n' && soilTest.nRating === null;
  const ratedId = followsCarbon ? 'oc' : nutrientId;
  const reason = t(`target.${soilTest[`${ratedId}Rating`]}`, {
    nutrient: t(`parameter.${ratedId}`),
    percent: Math.round(Math.abs(factor - 1) * 100),
  });
  return followsCarbon ? `${t('target.followsCarbon')} ${reason}` : reason;
}

/** The nutrient targets, each with the reason for its adjustment. */
export default function TargetCard({ soilTest, recommendation }) {
  const { t, formatFigure } = useTranslation();
  return (
    <Card title={t('target.title')}>
      {Object.entries(TARGET_FIELDS).map(([id, fieldName]) => (
        <View key={id} accessible>
          <ValueRow
            label={`${t(`parameter.${id}`)} (${SOIL_PARAMETERS[id].symbol})`}
            value={formatFigure(getWeightFigure(recommendation[fieldName]))}
          />
          <Caption>
            {recommendation[fieldName] === 0
              ? t('target.none')
              : formatAdjustment(t, soilTest, id, recommendation.factors[id])}
          </Caption>
        </View>
      ))}
    </Card>
  );
}
