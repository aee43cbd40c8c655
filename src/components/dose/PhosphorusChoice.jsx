import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { getFertilizer, SULPHUR_SOURCE_IDS } from '../../data/fertilizers.js';
import {
  calculateRecommendation,
  getSelection,
} from '../../domain/dose/calculateRecommendation.js';
import { DEFAULT_PHOSPHORUS_SOURCE_ID } from '../../domain/dose/convertNutrientsToProducts.js';
import { getSuitablePhosphorusSourceIds } from '../../domain/dose/phosphorusSources.js';
import { getPurchases } from '../../domain/dose/purchases.js';
import { getWeightFigure } from '../../domain/dose/quantity.js';
import Caption from '../Caption.jsx';
import Icon from '../Icon.jsx';
import FertilizerBag from '../illustrations/FertilizerBag.jsx';
import ListRow from '../ListRow.jsx';
import OptionRow from '../OptionRow.jsx';
import SelectionSheet from '../SelectionSheet.jsx';

function SourceOption({ soilTest, selection, sourceId, onPress }) {
  const { t, formatFigure, getShortName } = useTranslation();
  const purchases = getPurchases(
    calculateRecommendation(soilTest, { ...selection, phosphorusSourceId: sourceId }),
  );
  const [title, ...additions] = [sourceId, 'urea', 'mop'].map((fertilizerId) => {
    const { quantityKg } = purchases.find((purchase) => purchase.fertilizerId === fertilizerId);
    const quantity =
      quantityKg === 0 ? t('dose.notNeeded') : formatFigure(getWeightFigure(quantityKg));
    return `${getShortName(getFertilizer(fertilizerId))}: ${quantity}`;
  });
  const suppliesSulphur =
    soilTest.extraStatuses.s === 'deficient' && SULPHUR_SOURCE_IDS.includes(sourceId);

  return (
    <OptionRow
      isSelected={sourceId === selection.phosphorusSourceId}
      leading={<FertilizerBag fertilizerId={sourceId} />}
      title={title}
      subtitle={additions.join('\n')}
      note={suppliesSulphur && t('phosphorus.suppliesSulphur')}
      onPress={onPress}
    />
  );
}

/** Opens a sheet of the products that can supply the phosphorus, with the quantities of each. */
export default function PhosphorusChoice({ soilTest, recommendation, onSelect }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selection = getSelection(recommendation);
  const isDefault = selection.phosphorusSourceId === DEFAULT_PHOSPHORUS_SOURCE_ID;

  function selectSource(sourceId) {
    setIsOpen(false);
    onSelect(sourceId);
  }

  return (
    <>
      <ListRow
        leading={<Icon name="swap-horizontal" />}
        title={t(isDefault ? 'phosphorus.noDap' : 'phosphorus.change')}
        onPress={() => setIsOpen(true)}
        style={styles.opener}
      />
      {isOpen && (
        <SelectionSheet
          title={t('phosphorus.title')}
          onClose={() => setIsOpen(false)}
          data={getSuitablePhosphorusSourceIds(soilTest, selection)}
          keyExtractor={(sourceId) => sourceId}

          ListHeaderComponent={<Caption>{t('phosphorus.hint')}</Caption>}
          renderItem={({ item }) => (
            <SourceOption
              soilTest={soilTest}
              selection={selection}
              sourceId={item}
              onPress={() => selectSource(item)}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  opener: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.primaryWash,
  },
});
