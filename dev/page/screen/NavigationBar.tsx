import { LAUNCHER } from '../../phone/sampleApps';
import { Glyph, GlyphButton } from '../Glyph';
import { usePhone, usePhoneValue } from '../usePhone';

/** The web has no BackHandler, so this closes the app's sheet or presses its own back button. */
function backInsideApp(): boolean {
    if (document.querySelector('.app-modal:not([inert]) [aria-modal]')) {
        return document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
    }
    const buttons = document.querySelectorAll<HTMLElement>(
        '.app-window:not([inert]) [aria-label=Back]',
    );
    const shown = [...buttons].find((button) => button.checkVisibility());
    shown?.click();
    return shown !== undefined;
}

interface NavigationBarProps {
    panelOpen: boolean;
    /** Absent where the control panel lies beside the phone. */
    onPanelChange?: (open: boolean) => void;
}

export function NavigationBar({ panelOpen, onPanelChange }: NavigationBarProps) {
    const phone = usePhone();
    const display = usePhoneValue(({ state }) => state.display);

    function handleBack() {
        if (panelOpen) {
            onPanelChange?.(false);
        } else if (!backInsideApp()) {
            phone.goBack();
        }
    }

    function handleHome() {
        onPanelChange?.(false);
        phone.openApp(LAUNCHER);
    }

    return (
        <div className={`navigation-bar ${display}`}>
            {display === 'unlocked' && (
                <>
                    <GlyphButton
                        glyph="chevron-left"
                        label="System return key"
                        onClick={handleBack}
                    />
                    <GlyphButton glyph="circle" label="Go to launcher" onClick={handleHome} />
                </>
            )}
            {onPanelChange && (
                <button
                    className="key unfold"
                    aria-expanded={panelOpen}
                    onClick={() => onPanelChange(!panelOpen)}
                >
                    <Glyph name={panelOpen ? 'x' : 'tool'} />
                    <span>Simulator</span>
                </button>
            )}
        </div>
    );
}
