import { useState } from 'react';
import { isAppInFront } from '../phone/visibility';
import { FrontApp } from './apps/FrontApp';
import { ControlPanel, FoldedControlPanel } from './panel/ControlPanel';
import { AppWindow } from './screen/AppWindow';
import { Backlight } from './screen/Backlight';
import { LockScreen } from './screen/LockScreen';
import { NavigationBar } from './screen/NavigationBar';
import { OverlayWindows } from './screen/OverlayWindows';
import { Shade } from './screen/Shade';
import { StatusBar } from './screen/StatusBar';
import { SystemDialog } from './screen/SystemDialog';
import { usePhoneValue } from './usePhone';
import { useIsDesk } from './viewport';

export function Page() {
    const isDesk = useIsDesk();
    const [unfolded, setUnfolded] = useState(false);
    const { appInFront, display, shadeOpen, prompt } = usePhoneValue(({ state, process }) => ({
        appInFront: isAppInFront(state),
        display: state.display,
        shadeOpen: state.shadeOpen,
        prompt: process?.dialog?.prompt,
    }));
    const underPanel = unfolded && !isDesk;
    const unlocked = display === 'unlocked';
    const covered = underPanel || !unlocked || shadeOpen || prompt !== undefined;

    return (
        <>
            <header className="for-readers">
                <h1>Simulated phone</h1>
            </header>
            {/* The app has a main landmark of its own. */}
            <div
                className="screen"
                role={appInFront && !covered ? undefined : 'main'}
                data-testid="screen"
            >
                <div inert={underPanel}>
                    <AppWindow covered={covered} />
                    <div inert={covered}>{unlocked && <FrontApp />}</div>
                    <OverlayWindows />
                    {unlocked && prompt && <SystemDialog prompt={prompt} />}
                    {unlocked && shadeOpen && <Shade />}
                    {!unlocked && <LockScreen asleep={display === 'off'} />}
                    {display !== 'off' && <StatusBar />}
                </div>
                {underPanel && <FoldedControlPanel onClose={() => setUnfolded(false)} />}
                <NavigationBar
                    panelOpen={underPanel}
                    onPanelChange={isDesk ? undefined : setUnfolded}
                />
                {!underPanel && <Backlight />}
            </div>
            {isDesk && (
                <aside className="controls beside" aria-label="Simulator">
                    <ControlPanel />
                </aside>
            )}
        </>
    );
}
