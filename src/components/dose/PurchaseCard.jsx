import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { getFertilizer } from '../../data/fertilizers.js';
import { getPurchases } from '../../domain/dose/purchases.js';
import { getGramFigure, getWeightFigure } from '../../domain/dose/quantity.js';
import { getPurchaseRowId } from '../../domain/speech/readouts.js';
import { formatNumber } from '../../i18n/formatNumber.js';
import Caption from '../Caption.jsx';
import Card from '../Card.jsx';
import DashedRule from '../DashedRule.jsx';
import ValueRow from '../ValueRow.jsx';
import DensityNotice from './DensityNotice.jsx';
import FertilizerRow from './FertilizerRow.jsx';

function PurchaseFigures({ purchase }) {
  const { t, formatFigure, getShortName, getNameSuffix } = useTranslation();
  const { fertilizerId, quantityKg, perPlantG, bags, bagKg, isLoose } = purchase;
  const fertilizer = getFertilizer(fertilizerId);
  const name = getShortName(fertilizer);
  if (quantityKg === 0) return <ValueRow label={name} value={t('dose.notNeeded')} />;

  const { numberText, unit } = getWeightFigure(quantityKg);
  const bagText = bags > 0 && t(isLoose ? 'dose.loose' : 'dose.bags', { count: bags, bagKg });
  const details = [bagText, getNameSuffix(fertilizer)].filter(Boolean);
  return (
    <>
      <ValueRow
        isProminent
        label={name}
        value={formatNumber(numberText)}
        unit={t(`unit.${unit}`)}
      />
      {details.length > 0 && <Caption>{details.join(' · ')}</Caption>}
      {perPlantG !== null && (
        <Caption bold>
          {t('dose.perPlant', { quantity: formatFigure(getGramFigure(perPlantG)) })}
        </Caption>
      )}
    </>
  );
}

const PurchaseRows = memo(function PurchaseRows({ recommendation }) {
  return (
    <View style={styles.rows}>
      {getPurchases(recommendation).map((purchase, index) => (
        <Fragment key={purchase.fertilizerId}>
          {index > 0 && <DashedRule />}
          <FertilizerRow
            rowId={getPurchaseRowId(recommendation, purchase)}
            fertilizerId={purchase.fertilizerId}
          >
            <PurchaseFigures purchase={purchase} />
          </FertilizerRow>
        </Fragment>
      ))}
    </View>
  );
});

/** What to buy. `children` follow the rows. */
export default function PurchaseCard({ recommendation, children }) {
  const { t } = useTranslation();
  return (
    <Card title={t(recommendation.isYearly ? 'dose.buyPerYear' : 'dose.buy')} testID="purchases">
      <PurchaseRows recommendation={recommendation} />
      {recommendation.plantsPerHa !== null && (
        <DensityNotice plantsPerHa={recommendation.plantsPerHa} />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
});
