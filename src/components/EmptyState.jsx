import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Caption from './Caption.jsx';
import Disc from './Disc.jsx';
import Icon from './Icon.jsx';

/** Says why there is no content and what to do next. `children` are the actions. */
export default function EmptyState({ picture, icon, title, text, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        <Disc size={picture ? 'hero' : 'feature'}>
          {picture ?? <Icon name={icon} size="hero" />}
        </Disc>
      </View>
      <View style={styles.texts}>
        <AppText bold centered size="title" role="heading">
          {title}
        </AppText>
        <Caption centered size="body">
          {text}
        </Caption>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.sm },
  picture: { alignItems: 'center' },
  texts: { gap: spacing.xs, marginBottom: spacing.sm },
});
