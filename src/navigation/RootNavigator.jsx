import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DraftProvider } from '../context/DraftContext.jsx';
import { useSettings } from '../context/SettingsContext.jsx';
import CaptureScreen from '../screens/Capture/CaptureScreen.jsx';
import CropAreaScreen from '../screens/CropArea/CropAreaScreen.jsx';
import FirstRunScreen from '../screens/FirstRun/FirstRunScreen.jsx';
import HistoryScreen from '../screens/History/HistoryScreen.jsx';
import HomeScreen from '../screens/Home/HomeScreen.jsx';
import ProcessingScreen from '../screens/Processing/ProcessingScreen.jsx';
import ReportDetailScreen from '../screens/ReportDetail/ReportDetailScreen.jsx';
import ResultScreen from '../screens/Result/ResultScreen.jsx';
import ReviewScreen from '../screens/Review/ReviewScreen.jsx';
import SettingsScreen from '../screens/Settings/SettingsScreen.jsx';
import TrendsScreen from '../screens/Trends/TrendsScreen.jsx';

const Stack = createNativeStackNavigator();

// Each screen draws its own header, because the header's voice prompt follows the screen's state.
const SCREEN_OPTIONS = { headerShown: false };

export default function RootNavigator() {
  const { onboarded } = useSettings().settings;

  // The key discards the draft and the navigation state when all data is deleted.
  return (
    <DraftProvider key={onboarded}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {onboarded ? (
            <>
              <Stack.Screen name="Home" component={HomeScreen} />
              <Stack.Screen name="Capture" component={CaptureScreen} />
              <Stack.Screen name="Processing" component={ProcessingScreen} />
              <Stack.Screen name="Review" component={ReviewScreen} />
              <Stack.Screen name="CropArea" component={CropAreaScreen} />
              <Stack.Screen name="Result" component={ResultScreen} />
              <Stack.Screen name="History" component={HistoryScreen} />
              <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
              <Stack.Screen name="Trends" component={TrendsScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
            </>
          ) : (
            <Stack.Screen name="FirstRun" component={FirstRunScreen} />
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </DraftProvider>
  );
}
