import { OWN_PACKAGE } from '@/config/identity';
import type { NotificationContent } from '@/native/Notifications';
import { AppIcon } from '../apps/AppIcon';
import { Glyph } from '../Glyph';
import { usePhone, usePhoneValue } from '../usePhone';

function NotificationCard({ id, content }: { id: string; content: NotificationContent }) {
    const phone = usePhone();
    const { title, text, buttons, tapAction } = content;

    return (
        <div className="sheet" data-testid={`notification-${id}`}>
            <button
                className="key line"
                onClick={() =>
                    tapAction ? phone.pressNotification(tapAction) : phone.openApp(OWN_PACKAGE)
                }
            >
                <AppIcon packageName={OWN_PACKAGE} size={36} />
                <span className="grow">
                    <strong>{title}</strong>
                    <span className="muted">{text}</span>
                </span>
            </button>
            {buttons.length > 0 && (
                <div className="notification-buttons">
                    {buttons.map(({ label, action }) => (
                        <button
                            key={action}
                            className="key pill"
                            onClick={() => phone.pressNotification(action)}
                        >
                            {label}
                        </button>
                    ))}
                </div>
            )}
        </div>
    );
}

export function NotificationList() {
    const phone = usePhone();
    const inCall = usePhoneValue(({ state }) => state.sound.inCall);
    const posted = Object.entries(usePhoneValue(({ state }) => ({ ...state.notifications })));

    return (
        <div className="stack">
            {inCall && (
                <div className="sheet line">
                    <Glyph name="phone-call" />
                    <span className="grow">
                        <strong>Ongoing call</strong>
                        <span className="muted">555 0100</span>
                    </span>
                    <button className="key pill solid" onClick={() => phone.setCall(false)}>
                        Hang up
                    </button>
                </div>
            )}
            {posted.map(([id, content]) => (
                <NotificationCard key={id} id={id} content={content} />
            ))}
            {!inCall && posted.length === 0 && <p className="muted centered">No notifications</p>}
        </div>
    );
}
