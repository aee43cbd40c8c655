import { Fragment } from 'react';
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
import FertilizerRow from './FertilizerRow.jsx';

function PurchaseFigures({ purchase }) {
  const { t, formatFigure, getRowText } = useTranslation();
  const { fertilizerId, quantityKg, perPlantG, bags, bagKg, isLoose } = purchase;
  const name = getRowText(getFertilizer(fertilizerId), 'name');
  const { numberText, unit } = getWeightFigure(quantityKg);

  if (quantityKg === 0) return <ValueRow label={name} value={t('dose.notNeeded')} />;
  return (
    <>
      <ValueRow
        isProminent
        label={name}
        value={formatNumber(numberText)}
        unit={t(`unit.${unit}`)}
      />
      {bags > 0 && (
        <Caption>{t(isLoose ? 'dose.loose' : 'dose.bags', { count: bags, bagKg })}</Caption>
      )}
      {perPlantG !== null && (
        <Caption>
          {t('dose.perPlant', { quantity: formatFigure(getGramFigure(perPlantG)) })}
        </Caption>
      )}
    </>
  );
}

/** What to buy. `children` follow the rows. */
export default function PurchaseCard({ recommendation, children }) {
  const { t } = useTranslation();
  return (
    <Card title={t(recommendation.isYearly ? 'dose.buyPerYear' : 'dose.buy')} testID="purchases">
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
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
});
