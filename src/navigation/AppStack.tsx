import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from '@/hooks/usePalette';
import { usePreference } from '@/hooks/useRuntime';
import BoosterScreen from '@/screens/BoosterScreen';
import HomeScreen from '@/screens/HomeScreen';
import ShakeScreen from '@/screens/ShakeScreen';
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
                        <Stack.Screen name="Booster" component={BoosterScreen} />
                        <Stack.Screen name="Shake" component={ShakeScreen} />
                    </>
                ) : (
                    <Stack.Screen name="Welcome" component={WelcomeScreen} />
                )}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
