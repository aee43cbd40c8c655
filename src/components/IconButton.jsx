import { StyleSheet } from 'react-native';
import { colors, radii } from '../constants/theme.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

export default function IconButton({ icon, label, color, fill = colors.transparent, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, { backgroundColor: fill }]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
