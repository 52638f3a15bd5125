import { OWN_PACKAGE } from '@/config/identity';
import { ACCESSES, type Access } from '@/types/access';
import type { SettingsPage } from '../../phone/state';
import { Glyph } from '../Glyph';
import { SoundControls } from '../panel/SoundControls';
import { useLayerFocus } from '../useLayerFocus';
import { usePhone, usePhoneValue } from '../usePhone';
import { AppIcon } from './AppIcon';
import { SETTINGS_PAGES } from './settingsPages';

const FRONT_PAGE = { title: 'Settings', about: 'Android hides floating windows on these pages.' };

function PageLinks({ pages }: { pages: readonly SettingsPage[] }) {
    const phone = usePhone();
    return (
        <div className="sheet">
            {pages.map((page) => (
                <button key={page} className="key line" onClick={() => phone.openSettings(page)}>
                    <Glyph name={SETTINGS_PAGES[page].glyph} />
                    <strong className="grow">{SETTINGS_PAGES[page].title}</strong>
                    <Glyph name="chevron-right" />
                </button>
            ))}
        </div>
    );
}

function AllowSwitch({ page }: { page: Access | 'battery' }) {
    const phone = usePhone();
    const allowed = usePhoneValue(({ state }) =>
        page === 'battery' ? !state.batteryRestricted : state.grants[page],
    );
    const handleToggle = () =>
        page === 'battery'
            ? phone.setBatteryRestricted(allowed)
            : phone.setAccess(page, !allowed, { stayOnPage: true });

    return (
        <button
            className="key sheet line"
            role="switch"
            aria-label="Allow Thumbwheel"
            aria-checked={allowed}
            onClick={handleToggle}
        >
            <AppIcon packageName={OWN_PACKAGE} size={44} />
            <span className="grow">
                <strong>Thumbwheel</strong>
                <span className="muted">{allowed ? 'Allowed' : 'Not allowed'}</span>
            </span>
            <span className="switch" />
        </button>
    );
}

function PageBody({ page }: { page?: SettingsPage }) {
    switch (page) {
        case undefined:
            return <PageLinks pages={['sound', 'battery', 'appInfo']} />;
        case 'appInfo':
            return <PageLinks pages={ACCESSES} />;
        case 'sound':
            return <SoundControls />;
        default:
            return <AllowSwitch page={page} />;
    }
}

export function SystemSettings() {
    const phone = usePhone();
    const settings = usePhoneValue(({ state }) => state.settings);
    const { title, about } = settings ? SETTINGS_PAGES[settings.page] : FRONT_PAGE;

    return (
        <div
            className="view"
            role="region"
            aria-label="Android settings"
            {...useLayerFocus(phone.goBack)}
        >
            <div className="settings-heading">
                <p className="overline">Android</p>
                <h2>{title}</h2>
                <p className="muted">{about}</p>
            </div>
            <PageBody page={settings?.page} />
            {settings && (
                <button className="key pill solid last" onClick={() => phone.goBack()}>
                    {settings.openedBy === OWN_PACKAGE ? 'Return to Thumbwheel' : 'Return'}
                </button>
            )}
        </div>
    );
}
