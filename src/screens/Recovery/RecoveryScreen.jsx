import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import ScrollContent from '../../components/frame/ScrollContent.jsx';
import { colors } from '../../constants/theme.js';
import { useTranslation } from '../../context/SettingsContext.jsx';

export default function RecoveryScreen({ onRestart }) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="dark" />
      <ScrollContent>
        <EmptyState icon="construct-outline" title={t('recovery.title')} text={t('recovery.text')}>
          <Button icon="refresh" label={t('recovery.restart')} onPress={onRestart} />
        </EmptyState>
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
