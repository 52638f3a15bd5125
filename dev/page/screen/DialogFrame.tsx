import type { ReactNode } from 'react';
import { Glyph, type GlyphName } from '../Glyph';
import { useLayerFocus } from '../useLayerFocus';
import { usePhone } from '../usePhone';

interface DialogFrameProps {
    glyph: GlyphName;
    title: string;
    accept: string;
    refuse?: string;
    onAccept: () => void;
    children?: ReactNode;
}

export function DialogFrame({
    glyph,
    title,
    accept,
    refuse = 'Never mind',
    onAccept,
    children,
}: DialogFrameProps) {
    const phone = usePhone();
    const handleRefuse = () => phone.answerPrompt(false);

    return (
        <div className="scrim">
            <div
                className="sheet dialog"
                role="dialog"
                aria-label={title}
                {...useLayerFocus(handleRefuse)}
            >
                <form
                    className="stack"
                    noValidate
                    onSubmit={(event) => {
                        event.preventDefault();
                        onAccept();
                    }}
                >
                    <Glyph name={glyph} />
                    <h2>{title}</h2>
                    {children}
                    <div className="dialog-buttons">
                        <button type="button" className="key pill" onClick={handleRefuse}>
                            {refuse}
                        </button>
                        <button className="key pill solid">{accept}</button>
                    </div>
                </form>
            </div>
        </div>
    );
}
