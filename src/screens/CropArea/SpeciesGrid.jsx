import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Chip from '../../components/Chip.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import ListContent from '../../components/frame/ListContent.jsx';
import SearchField from '../../components/SearchField.jsx';
import { radii, spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { CROP_CATEGORIES } from '../../data/crops.js';
import { searchSpecies } from '../../domain/crop/species.js';
import SpeciesTile from './SpeciesTile.jsx';

/** The narrowest screen, at normal font size, on which the longest crop name fits a third. */
const THREE_COLUMN_MIN_WIDTH = 360;

export default function SpeciesGrid({ onSelect }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= THREE_COLUMN_MIN_WIDTH ? 3 : 2;
  // A search covers every category, so only one of the two filters is set at a time.
  const [{ query, category }, setFilter] = useState({ query: '', category: null });

  const header = (
    <>
      <SearchField
        label={t('crop.search')}
        value={query}
        onChangeText={(text) => setFilter({ query: text, category: null })}
      />
      <ScrollView
        horizontal
        testID="category-bar"
        role="radiogroup"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.categoryBar}
        contentContainerStyle={styles.categories}
      >
        {[null, ...CROP_CATEGORIES].map((id) => (
          <Chip
            key={id}
            label={t(`category.${id ?? 'all'}`)}
            isSelected={id === category}
            onPress={() => setFilter({ query: '', category: id })}
            style={styles.category}
          />
        ))}
      </ScrollView>
    </>
  );

  return (
    <ListContent
      key={columnCount}
      numColumns={columnCount}
      data={searchSpecies(query, category)}
      renderItem={({ item }) => (
        <SpeciesTile species={item} columnCount={columnCount} onSelect={onSelect} />
      )}
      columnWrapperStyle={styles.row}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState icon="search" title={t('crop.noMatch.title')} text={t('crop.noMatch.text')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  categoryBar: { marginHorizontal: -spacing.lg },
  categories: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  category: { paddingHorizontal: spacing.md, borderRadius: radii.pill },
  row: { marginHorizontal: -spacing.xs },
});
