import { OWN_PACKAGE } from '@/config/identity';
import { LAUNCHER, MUSIC, SETTINGS } from '../../phone/sampleApps';
import { usePhoneValue } from '../usePhone';
import { AppIcon } from './AppIcon';
import { Launcher } from './Launcher';
import { MusicPlayer } from './MusicPlayer';
import { SystemSettings } from './SystemSettings';

function SampleApp({ packageName }: { packageName: string }) {
    const label = usePhoneValue(
        ({ state }) => state.apps.find((app) => app.packageName === packageName)?.label,
    );
    return (
        <section className="view middle" aria-label="Sample app">
            <AppIcon packageName={packageName} size={96} />
            <h2>{label ?? packageName}</h2>
            <p className="muted">
                A sample app. Give it a level of its own in Thumbwheel, and the volume follows you
                in and out.
            </p>
        </section>
    );
}

export function FrontApp() {
    const packageName = usePhoneValue(({ state }) => state.frontApp);

    switch (packageName) {
        case OWN_PACKAGE:
            return null;
        case LAUNCHER:
            return <Launcher />;
        case MUSIC:
            return <MusicPlayer />;
        case SETTINGS:
            return <SystemSettings />;
        default:
            return <SampleApp packageName={packageName} />;
    }
}
