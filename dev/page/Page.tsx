import { AppWindow } from './screen/AppWindow';
import { OverlayWindows } from './screen/OverlayWindows';

export function Page() {
    return (
        <main className="screen">
            <h1 className="for-readers">Simulated phone</h1>
            <AppWindow />
            <OverlayWindows />
        </main>
    );
}
