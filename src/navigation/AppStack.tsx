import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '@/hooks/usePalette';
import { usePreference } from '@/hooks/useRuntime';
import AppRulesScreen from '@/screens/AppRulesScreen';
import BluetoothScreen from '@/screens/BluetoothScreen';
import BoosterScreen from '@/screens/BoosterScreen';
import CheckupScreen from '@/screens/CheckupScreen';
import EdgeSwipeScreen from '@/screens/EdgeSwipeScreen';
import FloatingButtonScreen from '@/screens/FloatingButtonScreen';
import GuardScreen from '@/screens/GuardScreen';
import HistoryScreen from '@/screens/HistoryScreen';
import HomeScreen from '@/screens/HomeScreen';
import ProfileEditorScreen from '@/screens/ProfileEditorScreen';
import ProfilesScreen from '@/screens/ProfilesScreen';
import RuleEditorScreen from '@/screens/RuleEditorScreen';
import ShakeScreen from '@/screens/ShakeScreen';
import ThemeScreen from '@/screens/ThemeScreen';
import WelcomeScreen from '@/screens/WelcomeScreen';
import type { Routes } from '@/types/routes';

const Stack = createNativeStackNavigator<Routes>();

export function AppStack() {
    const { page } = usePalette();
    const onboardingDone = usePreference('onboardingDone');
    const animation = useReducedMotion() ? 'none' : 'slide_from_right';
    return (
        <NavigationContainer
            documentTitle={{ enabled: false }}
            theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
        >
            <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
                {onboardingDone ? (
                    <>
                        <Stack.Screen name="Home" component={HomeScreen} />
                        <Stack.Screen name="FloatingButton" component={FloatingButtonScreen} />
                        <Stack.Screen name="EdgeSwipe" component={EdgeSwipeScreen} />
                        <Stack.Screen name="AppRules" component={AppRulesScreen} />
                        <Stack.Screen name="RuleEditor" component={RuleEditorScreen} />
                        <Stack.Screen name="Profiles" component={ProfilesScreen} />
                        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
                        <Stack.Screen name="Bluetooth" component={BluetoothScreen} />
                        <Stack.Screen name="Booster" component={BoosterScreen} />
                        <Stack.Screen name="Shake" component={ShakeScreen} />
                        <Stack.Screen name="Theme" component={ThemeScreen} />
                        <Stack.Screen name="Guard" component={GuardScreen} />
                        <Stack.Screen name="History" component={HistoryScreen} />
                        <Stack.Screen name="Checkup" component={CheckupScreen} />
                    </>
                ) : (
                    <Stack.Screen name="Welcome" component={WelcomeScreen} />
                )}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
