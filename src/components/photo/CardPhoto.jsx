import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { borders, colors, pictureSizes, spacing } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';
import ListRow from '../ListRow.jsx';
import PhotoViewer from './PhotoViewer.jsx';

/** A thumbnail of the card that opens a zoomable view. */
export default function CardPhoto({ uri, title }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={
          <Image aria-hidden source={{ uri }} resizeMethod="resize" style={styles.thumbnail} />
        }
        title={title}
        subtitle={t('photo.enlarge')}
        trailing={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PhotoViewer uri={uri} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: pictureSizes.large,
    height: pictureSizes.medium,
    borderRadius: spacing.sm,
    borderWidth: borders.thin,
    borderColor: colors.inputBorder,
    backgroundColor: colors.divider,
  },
});
