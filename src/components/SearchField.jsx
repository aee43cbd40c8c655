import { colors } from '../constants/theme.js';
import { useTranslation } from '../context/SettingsContext.jsx';
import Icon from './Icon.jsx';
import IconButton from './IconButton.jsx';
import Input from './Input.jsx';

export default function SearchField({ label, value, onChangeText }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('common.clearSearch')}
      color={colors.textSecondary}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <Input
      label={label}
      placeholder={label}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      leading={<Icon name="search" color={colors.textSecondary} />}
      trailing={value !== '' && clearButton}
    />
  );
}
