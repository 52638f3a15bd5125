import { AppRegistry } from 'react-native';
import { createAndroidDevice } from '@/native/android/createAndroidDevice';
import { createRuntime } from '@/services/createRuntime';

const runtime = createRuntime(createAndroidDevice());

// Each root is loaded when Android first asks for it, so a widget tap or a boot loads no screen.
AppRegistry.registerComponent('Thumbwheel', () => {
    const App = require('./App').default;
    return () => <App runtime={runtime} />;
});

AppRegistry.registerComponent('ThumbwheelOverlay', () => {
    const { OverlayRoot } = require('@/OverlayRoot');
    return ({ surface }) => <OverlayRoot runtime={runtime} surface={surface} />;
});
