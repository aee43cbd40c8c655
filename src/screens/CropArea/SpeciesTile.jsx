import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Caption from '../../components/Caption.jsx';
import Card from '../../components/Card.jsx';
import CropPicture from '../../components/illustrations/CropPicture.jsx';
import Touchable from '../../components/Touchable.jsx';
import { spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import { getOtherTranslation } from '../../i18n/translations.js';

export default memo(function SpeciesTile({ species, columnCount, onSelect }) {
  const { language, getShortName } = useTranslation();
  return (
    <Touchable
      label={getShortName(species)}
      onPress={() => onSelect(species.id)}
      style={[styles.cell, { width: `${100 / columnCount}%` }]}
    >
      <Card style={styles.tile}>
        <CropPicture speciesId={species.id} size="large" />
        <AppText bold centered size="small" style={styles.name}>
          {getShortName(species)}
        </AppText>
        <Caption centered size="caption" style={styles.name}>
          {getOtherTranslation(language).getShortName(species)}
        </Caption>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
  },
  name: { alignSelf: 'stretch' },
});
